import { join } from 'node:path';

import { createDataFolder } from '../core/data-folder';
import { SECRETS_FILE } from '../core/secrets';
import { SETTINGS_FILE } from '../core/settings/settings';

export async function init(dir: string, { yes }: { yes?: boolean } = {}): Promise<void> {
  createDataFolder(dir);
  const made = `Made ${dir}. Keep its ${SECRETS_FILE} private: it holds the ingest key.`;
  if (!yes && process.stdin.isTTY && process.stdout.isTTY) {
    console.log(made);
    return (await import('./set-up/guide')).guideOwner(dir);
  }
  console.log(`${made}

  1. Edit ${join(dir, SETTINGS_FILE)}.
  2. Connect your website there, or add an account: rpg-community user add ${dir} NAME --role admin
  3. Start it: rpg-community serve ${dir}`);
}
