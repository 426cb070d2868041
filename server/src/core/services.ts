import { join } from 'node:path';

import type { Clock } from './clock';
import { openStore } from './db/open';
import { DATABASE_FILE } from './db/sqlite';
import type { Store } from './db/store';
import { tryLock } from './file-lock';
import { Hub } from './hub';
import { Jobs } from './jobs';
import { createLog, type Log } from './log';
import { type OwnerFile, OwnerFiles } from './owner-file';
import { OwnerError } from './refusal';
import { readSecrets, type Secrets } from './secrets';
import { parseSettings, type Settings, SETTINGS_FILE } from './settings/settings';

export interface Services {
  clock: Clock;
  log: Log;
  files: OwnerFiles;
  settings: OwnerFile<Settings>;
  secrets: Secrets;
  store: Store;
  hub: Hub;
  jobs: Jobs;
  /** Read on every request. */
  rateLimits: { enabled: boolean };
  close(): Promise<void>;
}

export interface ServiceOptions {
  dir: string;
  env?: NodeJS.ProcessEnv;
  clock?: Clock;
  log?: Log;
  /** Set by a server. Commands may run beside one. */
  serving?: boolean;
}

/** On SQLite, a second server's members would miss the events of the first. */
function lockFolder(dir: string): () => void {
  const unlock = tryLock(join(dir, `${DATABASE_FILE}-lock`));
  if (unlock) return unlock;
  throw new OwnerError(`${dir} is already being served. Several instances need PostgreSQL.`);
}

/** Opens a data folder and its database. Commands use this without starting a server. */
export async function openServices(options: ServiceOptions): Promise<Services> {
  const { dir, env = process.env, clock = Date.now } = options;
  const log = options.log ?? createLog('info');
  const files = new OwnerFiles(dir, log);
  const settings = files.watch(SETTINGS_FILE, parseSettings);
  if (!options.log) log.level = settings.current.server.logLevel;
  const hub = new Hub();
  const databaseUrl = env.DATABASE_URL;
  let secrets: Secrets, store: Store, unlock: (() => void) | undefined;
  try {
    secrets = readSecrets(dir, env);
    if (options.serving && !databaseUrl) unlock = lockFolder(dir);
    store = await openStore({ dir, databaseUrl, clock, log, hub });
  } catch (error) {
    files.close();
    unlock?.();
    throw error;
  }
  const jobs = new Jobs(store, log);
  return {
    clock,
    log,
    files,
    settings,
    secrets,
    store,
    hub,
    jobs,
    rateLimits: { enabled: env.RPG_RATE_LIMITS !== 'off' },
    async close() {
      files.close();
      await jobs.stop();
      await store.close();
      unlock?.();
    },
  };
}
