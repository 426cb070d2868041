import { closeSync, existsSync, openSync } from 'node:fs';

import Database from 'better-sqlite3';

/**
 * Takes the system's lock on a file, which ends with the process however that ends. Node has no
 * call for it, and SQLite does. Returns the way to release it, or null while another holds it.
 */
export function tryLock(path: string): (() => void) | null {
  // Closing a descriptor releases this process's locks on the file, so only a new one is opened.
  if (!existsSync(path)) closeSync(openSync(path, 'a', 0o600));
  const holder = new Database(path, { timeout: 0 });
  try {
    holder.exec('pragma journal_mode = memory; begin exclusive');
    return () => void holder.close();
  } catch (error) {
    holder.close();
    if ((error as NodeJS.ErrnoException).code === 'SQLITE_BUSY') return null;
    throw error;
  }
}
