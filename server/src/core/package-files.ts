import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

// The source and the bundle sit at different depths below the package's root.
function findRoot(folder: string): string {
  if (existsSync(join(folder, 'server', 'starter'))) return folder;
  if (dirname(folder) === folder) throw new Error('The package is missing server/starter.');
  return findRoot(dirname(folder));
}

/** The path of something that ships with the package, such as `server/starter`. */
export const packageFile = (...path: string[]): string =>
  join(findRoot(import.meta.dirname), ...path);

export const packageVersion = (): string =>
  JSON.parse(readFileSync(packageFile('package.json'), 'utf8')).version;
