import { join } from 'node:path';

import { createDataFolder } from '../core/data-folder';
import { SECRETS_FILE } from '../core/secrets';
import { SETTINGS_FILE } from '../core/settings/settings';

export function init(dir: string): void {
  createDataFolder(dir);
  console.log(`Made ${dir}. Keep its ${SECRETS_FILE} private: it holds the ingest key.

  1. Edit ${join(dir, SETTINGS_FILE)}.
  2. Connect your website there, or add an account: rpg-community user add ${dir} NAME --role admin
  3. Start it: rpg-community serve ${dir}`);
}
