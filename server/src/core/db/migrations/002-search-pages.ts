import type { Ddl } from '../ddl';

/** FTS5 merges a fixed number of pages within one write, so smaller pages hold up chat for less. */
export async function up({ dialect, run }: Ddl): Promise<void> {
  if (dialect === 'sqlite')
    await run(`insert into "searchPieces" ("searchPieces", rank) values ('pgsz', 1000)`);
}
