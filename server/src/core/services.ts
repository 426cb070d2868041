import type { Clock } from './clock';
import { openStore } from './db/open';
import type { Store } from './db/store';
import { Hub } from './hub';
import { Jobs } from './jobs';
import { createLog, type Log } from './log';
import { type OwnerFile, OwnerFiles, readOwnerFile } from './owner-file';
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
}

/** Opens a data folder and its database. Commands use this without starting a server. */
export async function openServices(options: ServiceOptions): Promise<Services> {
  const { dir, env = process.env, clock = Date.now } = options;
  const { logLevel } = readOwnerFile(dir, SETTINGS_FILE, parseSettings).server;
  const log = options.log ?? createLog(logLevel);
  const secrets = readSecrets(dir, env);
  const hub = new Hub();
  const store = await openStore({ dir, databaseUrl: env.DATABASE_URL, clock, log, hub });
  const files = new OwnerFiles(dir, log);
  const jobs = new Jobs(store, log);
  return {
    clock,
    log,
    files,
    settings: files.watch(SETTINGS_FILE, parseSettings),
    secrets,
    store,
    hub,
    jobs,
    rateLimits: { enabled: env.RPG_RATE_LIMITS !== 'off' },
    async close() {
      files.close();
      await jobs.stop();
      await store.close();
    },
  };
}
