import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { zipSync } from 'fflate';

import { packageFile } from '../core/package-files';

/** phpBB finds an extension by this path below its `ext` folder. */
export const EXTENSION_NAME = 'rpgcommunity/bridge';

export function extensionZip(): Uint8Array {
  const root = packageFile('bridges', 'phpbb');
  const paths = readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  const entries = paths.map((path) => [
    [EXTENSION_NAME, ...relative(root, path).split(sep)].join('/'),
    readFileSync(path),
  ]);
  return zipSync(Object.fromEntries(entries));
}

export function writeExtension(file: string): void {
  writeFileSync(file, extensionZip(), { flag: 'wx' });
  console.log(
    `Wrote ${file}. Unpack it into the board's ext folder, then enable "Community app bridge" ` +
      "under Customise in phpBB's admin panel.",
  );
}
