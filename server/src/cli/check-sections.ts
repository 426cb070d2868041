import type { Cell, CellFormat, CharacterSection } from '@rpg/contract/character-sections';

import type { Settings } from '../core/settings/settings';
import { type Names, namesOf } from '../features/characters/sections/names';
import { toSection } from '../features/characters/sections/views';
import { type CharacterPage, characterPageOf } from '../links/game-database/queries';
import { readNames, readSections } from '../links/game-database/sections';
import { LinkFailure } from '../links/website/failure';
import type { Database } from '../links/website/mysql';
import type { SeenCharacters } from './check-characters';

const ROWS_PRINTED = 5;

function cellText(cell: Cell, format: CellFormat | null, currency: string): string {
  if (cell === null) return '-';
  if (typeof cell === 'boolean') return cell ? 'Yes' : 'No';
  if (typeof cell === 'string') return JSON.stringify(cell).slice(1, -1);
  const figure = cell.toLocaleString('en');
  if (format === 'duration') return `${figure} s`;
  return format === 'money' ? currency.replace('{amount}', () => figure) : figure;
}

function linesOf(section: CharacterSection, currency: string): string[] {
  const { title, staffOnly, available, columns, rows } = section;
  const state = available ? `rows: ${rows.length}` : 'unavailable';
  const shown = rows
    .slice(0, ROWS_PRINTED)
    .map((row) =>
      columns
        .map(({ label, format }, at) => `${label}: ${cellText(row[at] ?? null, format, currency)}`)
        .join(', '),
    );
  return [
    `${title} (${staffOnly ? 'staff only, ' : ''}${state})`,
    ...shown.map((row) => `  ${row}`),
  ];
}

async function readLists(database: Database, { lists }: CharacterPage, failures: string[]) {
  const names = new Map<string, Names>();
  for (const [id, list] of lists) {
    const pairs =
      'names' in list
        ? Object.entries(list.names)
        : await readNames(database, list.query).catch(({ message }: Error) => {
            failures.push(message);
            return [];
          });
    names.set(id, namesOf(pairs));
  }
  return names;
}

/** Prints one character's sections as the app shows them. Null where there is none. */
export async function checkSections(
  settings: Settings,
  { sample }: SeenCharacters,
): Promise<string[] | null> {
  const page = characterPageOf(settings);
  const { database, sections } = page;
  if (sections.length === 0) return null;
  const ingested = sections.flatMap(({ title, query }) => (query ? [] : `${title} (by ingest)`));
  if (!database || ingested.length === sections.length) return ingested;

  // Without a character, the queries are still tried.
  const readings = await readSections(database, sections, sample?.id ?? '0');
  const failures: string[] = [];
  const lists = await readLists(database, page, failures);
  const lines = sections.flatMap((section) => {
    const reading = readings.get(section.id);
    if (!section.query) return [];
    if (!reading) return `${section.title} (left out: the game has no such table)`;
    if (reading instanceof LinkFailure) failures.push(reading.message);
    const rows = reading instanceof LinkFailure ? null : reading;
    return linesOf(toSection(section, rows, lists), settings.currency);
  });
  const whose = sample ? `for ${JSON.stringify(sample.name)}` : 'tried with the id 0';
  const report = [whose, ...lines, ...ingested, ...failures];
  if (failures.length > 0) throw new Error(report.join('\n'));
  return report;
}
