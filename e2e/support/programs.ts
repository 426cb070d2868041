import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The first of `names` on the PATH. */
export function findProgram(names: string[], debianPackage: string): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find(existsSync);
  if (!found)
    throw new Error(`${names[0]} is not on the PATH. Install the ${debianPackage} package.`);
  return found;
}

/** The headless shell draws the same pages for half the processor time. */
export const findChromium = (): string =>
  findProgram(
    ['chromium-headless-shell', 'chromium', 'chromium-browser'],
    'chromium-headless-shell',
  );
