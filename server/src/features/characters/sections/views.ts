import {
  type Cell,
  CELL_MAX_LENGTH,
  type CellFormat,
  type CharacterSection,
  SECTION_ROWS,
} from '@rpg/contract/character-sections';
import { timeInputSchema } from '@rpg/contract/shapes';

import type { Section } from '../../../links/game-database/queries';
import type { SectionRows } from '../../../links/game-database/sections';
import { flagOf, plainTextOf, timeOf } from '../../../links/website/cells';
import { nameListKey, type Names } from './names';

const NUMBER = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const SQL_TIME = /^\d{4}-\d\d-\d\d( \d\d:\d\d:\d\d(\.\d+)?)?$/;

/** A value that does not fit its format stays the game's own text. */
function toCell(value: unknown, format: CellFormat, utcOffsetMs: number): Cell {
  const text = plainTextOf(value)
    .trim()
    .slice(0, CELL_MAX_LENGTH)
    .replace(/[\0\p{Cs}]/gu, '');
  if (format === 'yesno' && value !== null && value !== undefined) {
    return /^(true|yes)$/i.test(text) || flagOf(value);
  }
  if (text === '') return null;
  if (format === 'text') return text;
  if (format !== 'date') {
    return NUMBER.test(text) && Math.abs(+text) <= Number.MAX_SAFE_INTEGER ? +text : text;
  }
  if (timeInputSchema.safeParse(text).success) return new Date(text).toISOString();
  return NUMBER.test(text) || SQL_TIME.test(text) ? timeOf(text, utcOffsetMs) : text;
}

/** Without rows, the section is unavailable. */
export function toSection(
  { id, title, staffOnly, columns }: Section,
  reading: SectionRows | null,
  lists: ReadonlyMap<string, Names>,
): CharacterSection {
  const { rows, utcOffsetMs } = reading ?? { rows: [], utcOffsetMs: 0 };
  const shown = Object.entries(columns).map(([name, { label, format, list }]) => ({
    name,
    label,
    format: list ? 'text' : format,
    names: list ? lists.get(list) : undefined,
  }));
  return {
    id,
    title,
    staffOnly,
    available: reading !== null,
    columns: shown.map(({ label, format }) => ({ label, format })),
    rows: rows.slice(0, SECTION_ROWS).map((row) =>
      shown.map(({ name, format, names }) => {
        const value = Object.hasOwn(row, name) ? row[name] : null;
        return toCell(names?.get(nameListKey(plainTextOf(value))) ?? value, format, utcOffsetMs);
      }),
    ),
    truncated: rows.length > SECTION_ROWS,
  };
}
