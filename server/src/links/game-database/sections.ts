import { SECTION_ROWS } from '@rpg/contract/character-sections';

import { type Row, textOf } from '../website/cells';
import { LinkFailure } from '../website/failure';
import { type Database, type Query, type Reader, withDatabase } from '../website/mysql';
import type { Section } from './queries';

const STATEMENT_TIMEOUT_SEC = 2;
const MAX_NAMES = 20_000;
const NO_SUCH_TABLE = 1146;

export interface SectionRows {
  rows: Row[];
  utcOffsetMs: number;
}

/** Null where the character has no such section. */
export type SectionReading = SectionRows | LinkFailure | null;

/** A limit around the owner's query would make the database drop its ORDER BY. */
const withRowLimit = <Result>(
  database: Database,
  limit: number,
  work: (reader: Reader) => Promise<Result>,
) =>
  withDatabase(database, { timeoutSec: STATEMENT_TIMEOUT_SEC }, async (reader) => {
    const sql = `SET SESSION sql_select_limit = ${limit}`;
    await reader.rows({ setting: database.setting, sql, columns: [] });
    return work(reader);
  });

async function readSection(reader: Reader, section: Section, id: string): Promise<SectionReading> {
  const { query, columns, fromPreset } = section;
  if (!query) return null;
  try {
    const rows = await reader.rows(query, { id });
    const missing = Object.keys(columns).filter((name) => rows[0] && !(name in rows[0]));
    if (missing.length === 0) return { rows, utcOffsetMs: reader.utcOffsetMs };
    const problem = `The query does not return ${missing.join(', ')}.`;
    return new LinkFailure(query.setting, problem, 'Name each of its columns with AS.');
  } catch (error) {
    if (!(error instanceof LinkFailure)) throw error;
    return fromPreset && error.errno === NO_SUCH_TABLE ? null : error;
  }
}

/** Each section in turn on one connection. Rejects only where the database cannot be reached. */
export const readSections = (database: Database, sections: Section[], characterId: string) =>
  withRowLimit(database, SECTION_ROWS + 1, async (reader) => {
    const readings = new Map<string, SectionReading>();
    for (const section of sections) {
      readings.set(section.id, await readSection(reader, section, characterId));
    }
    return readings;
  });

export const readNames = (database: Database, query: Query): Promise<[string, string][]> =>
  withRowLimit(database, MAX_NAMES, async (reader) =>
    (await reader.rows(query)).map((row) => [textOf(row.id) ?? '', textOf(row.name) ?? '']),
  );
