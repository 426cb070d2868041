import type { Ddl } from './ddl';

interface Trigger {
  name: string;
  /** Such as `insert on "users"`. */
  after: string;
  when?: string;
  statements: string[];
}

export async function createTrigger({ dialect, run }: Ddl, trigger: Trigger): Promise<void> {
  const { name, after, when = 'true', statements } = trigger;
  const head = `create trigger "${name}" after ${after} for each row when (${when})`;
  const body = statements.map((statement) => `${statement};`).join(' ');
  if (dialect === 'sqlite') return run(`${head} begin ${body} end`);
  await run(
    `create function "${name}"() returns trigger language plpgsql as $$ begin ${body} return null; end $$`,
  );
  await run(`${head} execute function "${name}"()`);
}

export async function makeAppendOnly(ddl: Ddl, table: string): Promise<void> {
  const message = `'${table} is append-only'`;
  const refuse =
    ddl.dialect === 'sqlite' ? `select raise(abort, ${message})` : `raise exception ${message}`;
  for (const change of ['update', 'delete']) {
    await createTrigger(ddl, {
      name: `${table}_no_${change}`,
      after: `${change} on "${table}"`,
      statements: [refuse],
    });
  }
}

export const dropTrigger = ({ dialect, run }: Ddl, name: string): Promise<void> =>
  run(dialect === 'sqlite' ? `drop trigger "${name}"` : `drop function "${name}"() cascade`);
