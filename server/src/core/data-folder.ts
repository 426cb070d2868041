import { cpSync, mkdirSync, readdirSync } from 'node:fs';

import { packageFile } from './package-files';
import { OwnerError } from './refusal';
import { SECRETS_FILE, writeFreshSecrets } from './secrets';
import { SETTINGS_FILE } from './settings/settings';

/** Fills a folder with the starter files and fresh secrets. It never replaces a file. */
export function createDataFolder(dir: string): void {
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  if (readdirSync(dir).some((name) => name === SETTINGS_FILE || name === SECRETS_FILE)) {
    throw new OwnerError(`${dir} already holds a community. Choose another folder.`);
  }
  cpSync(packageFile('server', 'starter'), dir, { recursive: true, force: false });
  writeFreshSecrets(dir);
}
