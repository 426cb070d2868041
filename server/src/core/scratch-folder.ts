import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { tryLock } from './file-lock';

const SCRATCH_NAME = /^\.unfinished-\w{6}$/;
const LOCK = 'lock';

const remove = (path: string) => rmSync(path, { recursive: true, force: true });

/** The scratch folders in `parent` whose command was killed. */
export const abandonedScratch = (parent: string): string[] =>
  readdirSync(parent)
    .filter((name) => SCRATCH_NAME.test(name))
    .map((name) => join(parent, name))
    .filter((scratch) => {
      try {
        const release = tryLock(join(scratch, LOCK));
        release?.();
        return release !== null;
      } catch {
        // Another user's, or removed just now.
        return false;
      }
    });

/** Runs `work` in a private folder under `parent`, which goes when the work or the process ends. */
export async function withScratch(parent: string, work: (scratch: string) => Promise<void>) {
  mkdirSync(parent, { recursive: true, mode: 0o700 });
  abandonedScratch(parent).forEach(remove);
  const scratch = mkdtempSync(join(parent, '.unfinished-'));
  const release = tryLock(join(scratch, LOCK));
  function cleanUp(): void {
    process.off('exit', cleanUp);
    release?.();
    remove(scratch);
  }
  process.on('exit', cleanUp);
  await work(scratch).finally(cleanUp);
}
