import { chmodSync, cpSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { packageFile } from './package-files';
import { OwnerError } from './refusal';
import { SECRETS_FILE, writeFreshSecrets } from './secrets';
import { SETTINGS_FILE } from './settings/settings';

/** Fills a folder with private starter files and fresh secrets. It never replaces a file. */
export function createDataFolder(dir: string): void {
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  if (readdirSync(dir).some((name) => name === SETTINGS_FILE || name === SECRETS_FILE)) {
    throw new OwnerError(`${dir} already holds a community. Choose another folder.`);
  }
  chmodSync(dir, 0o700);
  const starter = packageFile('server', 'starter');
  cpSync(starter, dir, { recursive: true, force: false });
  for (const name of readdirSync(starter, { recursive: true, encoding: 'utf8' })) {
    const path = join(dir, name);
    chmodSync(path, statSync(path).isDirectory() ? 0o700 : 0o600);
  }
  writeFreshSecrets(dir);
}
