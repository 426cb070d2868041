import { setTimeout as sleep } from 'node:timers/promises';

import type Database from 'better-sqlite3';

/** A file up to this size is rewritten within the time that a chat message may wait. */
const QUICK_REWRITE_BYTES = 8 * 1024 * 1024;
const TRIES = 40;
const PAUSE_MS = 250;

/** The values of `user_version`. A file that has never been rewritten holds 0. */
const REWRITE = { due: 0, done: 1 };

/**
 * Removes deleted rows from the disk. `secure_delete` overwrites them, but copies remain in the
 * write-ahead log, and now and then in the unused part of a page, which only a rewrite clears.
 */
export function createPurger(db: Database.Database) {
  const read = (pragma: string) => db.pragma(pragma, { simple: true }) as number;

  function withSetting<Result>(pragma: string, value: number, work: () => Result): Result {
    const before = read(pragma);
    db.pragma(`${pragma} = ${value}`);
    try {
      return work();
    } finally {
      db.pragma(`${pragma} = ${before}`);
    }
  }

  function rewrite(): void {
    // The copy goes to a temporary file, as it may be larger than the memory.
    withSetting('temp_store', 1, () => db.exec('vacuum'));
    db.pragma(`user_version = ${REWRITE.done}`);
  }

  /** Fails while another process reads. Waiting for it here would stop every call. */
  const emptyLog = () => withSetting('busy_timeout', 0, () => !read('wal_checkpoint(truncate)'));

  async function betweenWrites(attempt: () => boolean): Promise<void> {
    for (let tries = 1; db.inTransaction || !attempt(); tries++) {
      if (tries === TRIES) throw new Error('The database stayed busy, so its log was not emptied.');
      await sleep(PAUSE_MS);
    }
  }

  return {
    async purgeDeleted(): Promise<void> {
      await betweenWrites(() => {
        if (read('page_count') * read('page_size') <= QUICK_REWRITE_BYTES) rewrite();
        else db.pragma(`user_version = ${REWRITE.due}`);
        return true;
      });
      await betweenWrites(emptyLog);
    },
    async finishPurge(): Promise<void> {
      if (read('user_version') === REWRITE.done) return;
      await betweenWrites(() => (rewrite(), true));
      await betweenWrites(emptyLog);
    },
  };
}
