import type { Clock } from '../clock';
import type { Hub } from '../hub';
import type { Log } from '../log';
import { rememberDatabase, requireOwnPostgres, requireOwnSqlite } from './folder-database';
import { migrate } from './migrate';
import { openSqlite } from './sqlite';
import type { Engine, Store } from './store';
import { Writer } from './writer';

interface StoreOptions {
  dir: string;
  databaseUrl: string | undefined;
  clock: Clock;
  log: Log;
  hub: Hub;
}

export async function openMigratedSqlite(dir: string): Promise<Engine> {
  const engine = openSqlite(dir);
  try {
    await migrate(engine);
    return engine;
  } catch (error) {
    await engine.close();
    throw error;
  }
}

async function openOwnSqlite(dir: string): Promise<Engine> {
  requireOwnSqlite(dir);
  const engine = await openMigratedSqlite(dir);
  await rememberDatabase(dir, engine);
  return engine;
}

async function openOwnPostgres(dir: string, url: string, hub: Hub, log: Log): Promise<Engine> {
  const { maintainPostgres, openPostgres } = await import('./postgres');
  await maintainPostgres(url, async (connection) => {
    await requireOwnPostgres(dir, connection.reader);
    await migrate(connection);
    await rememberDatabase(dir, connection);
  });
  return openPostgres(url, hub, log);
}

export async function openStore({
  dir,
  databaseUrl,
  clock,
  log,
  hub,
}: StoreOptions): Promise<Store> {
  const engine = databaseUrl
    ? await openOwnPostgres(dir, databaseUrl, hub, log)
    : await openOwnSqlite(dir);
  const writer = new Writer(engine, clock, hub, log);
  return {
    dialect: engine.dialect,
    db: engine.reader,
    write: (work) => writer.write('prompt', work),
    writeSlice: (work) => writer.write('bulk', work),
    purger: engine.purger,
    isLeader: engine.isLeader,
    async close() {
      await writer.idle();
      await engine.close();
    },
  };
}
