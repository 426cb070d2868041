import type { Clock } from '../clock';
import type { Hub } from '../hub';
import type { Log } from '../log';
import { migrate } from './migrate';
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
  const engine = (await import('./sqlite')).openSqlite(dir);
  try {
    await migrate(engine);
    return engine;
  } catch (error) {
    await engine.close();
    throw error;
  }
}

export async function openStore({
  dir,
  databaseUrl,
  clock,
  log,
  hub,
}: StoreOptions): Promise<Store> {
  const engine = databaseUrl
    ? await (await import('./postgres')).openPostgres(databaseUrl, hub, log)
    : await openMigratedSqlite(dir);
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
