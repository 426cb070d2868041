import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PlaywrightBlocker } from '@ghostery/adblocker-playwright';

const FOLDER = '/usr/share/chromium/extensions/ublock-origin/assets/thirdparties/easylist';

/** The real lists as Debian ships them, with no rule of ours. */
export function blockerWith(...lists: ('easylist' | 'easyprivacy')[]) {
  if (!existsSync(FOLDER)) {
    throw new Error('EasyList is missing. Install the webext-ublock-origin-chromium package.');
  }
  const rules = lists.map((list) => readFileSync(join(FOLDER, `${list}.txt`), 'utf8'));
  return PlaywrightBlocker.parse(rules.join('\n'));
}
