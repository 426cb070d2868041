import {
  chmodSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import Database from 'better-sqlite3';

import { OwnerError } from '../refusal';
import { abandonedScratch, withScratch } from '../scratch-folder';
import { SETTINGS_FILE } from '../settings/settings';
import { FILES_TABLE, isInside, snapshot, withDatabase } from './backup';
import { writeRecord } from './folder-database';
import { copyToPostgres, migrateSqliteIn, serialKeysOf } from './move';
import { DATABASE_FILE } from './sqlite';

const DAMAGE = /^SQLITE_(NOTADB|CORRUPT)/;
/** Far more than a server gives out, and ids still fit in 15 digits until the year 2286. */
const IDS_PER_MILLISECOND = 100;
/** In the scratch folder: the restored files, and the list of those being moved into place. */
const [STAGED, MOVING] = ['staged', 'moving.json'];

function unpack(file: string, dir: string): void {
  const unusable = new OwnerError(`${file} is not a backup, or is damaged.`);
  const copy = join(dir, DATABASE_FILE);
  try {
    withDatabase(file, (db) => {
      const hasFiles = db.prepare(`pragma table_info(${FILES_TABLE})`).get();
      if (!hasFiles || db.pragma('quick_check', { simple: true }) !== 'ok') throw unusable;
      snapshot(db, copy);
    });
  } catch (error) {
    throw error instanceof Database.SqliteError && DAMAGE.test(error.code) ? unusable : error;
  }
  withDatabase(copy, (db) => {
    const files = db.prepare<[], { path: string; content: Buffer }>(`select * from ${FILES_TABLE}`);
    for (const { path, content } of files.iterate()) {
      const target = join(dir, path);
      if (!isInside(dir, target)) throw unusable;
      mkdirSync(dirname(target), { recursive: true, mode: 0o700 });
      writeFileSync(target, content, { mode: 0o600, flag: 'wx', flush: true });
    }
    db.exec(`drop table ${FILES_TABLE}`);
  });
}

/**
 * Phones have seen ids that were given after the backup, and the backup cannot know how many.
 * Counting on from the time passes them all, those after an earlier restore included.
 */
function skipUsedIds(db: Database.Database): void {
  const floor = BigInt(Date.now() * IDS_PER_MILLISECOND);
  const raise = db.prepare('update sqlite_sequence set seq = max(seq, ?) where name = ?');
  const start = db.prepare('insert into sqlite_sequence (seq, name) values (?, ?)');
  for (const { name } of serialKeysOf(db))
    if (raise.run(floor, name).changes === 0) start.run(floor, name);
}

/** An existing folder may be a mount, which a rename cannot replace. The settings go in last. */
function moveEntries(scratch: string, dir: string): void {
  const staged = join(scratch, STAGED);
  const names = readdirSync(staged).filter((name) => name !== SETTINGS_FILE);
  chmodSync(dir, 0o700);
  writeFileSync(join(scratch, MOVING), JSON.stringify(names), { flush: true });
  for (const name of [...names, SETTINGS_FILE]) renameSync(join(staged, name), join(dir, name));
}

/** Removes what a killed restore left in `dir`. */
function undoKilledRestores(dir: string): void {
  for (const scratch of abandonedScratch(dir)) {
    const list = join(scratch, MOVING);
    const wasMoving = existsSync(list) && !existsSync(join(dir, SETTINGS_FILE));
    const moved: string[] = wasMoving ? JSON.parse(readFileSync(list, 'utf8') || '[]') : [];
    for (const path of [...moved.map((name) => join(dir, name)), scratch])
      rmSync(path, { recursive: true, force: true });
  }
}

/** The folder appears whole or not at all, and an interrupted restore can be repeated. */
export async function restoreBackup(file: string, dir: string, databaseUrl?: string) {
  if (!existsSync(file)) throw new OwnerError(`${file} does not exist.`);
  const exists = existsSync(dir);
  if (exists) undoKilledRestores(dir);
  if (exists && readdirSync(dir).length > 0)
    throw new OwnerError(`${dir} is not empty. Restore into a new folder.`);

  await withScratch(exists ? dir : dirname(resolve(dir)), async (scratch) => {
    const staged = join(scratch, STAGED);
    const publish = () => (exists ? moveEntries(scratch, dir) : renameSync(staged, dir));
    mkdirSync(staged, { mode: 0o700 });
    unpack(file, staged);
    // First, so that the tables of later releases skip ids too.
    await migrateSqliteIn(staged);
    withDatabase(join(staged, DATABASE_FILE), skipUsedIds);

    if (!databaseUrl) {
      writeRecord(staged, { database: 'sqlite' });
      return publish();
    }
    await copyToPostgres(staged, databaseUrl, () => {
      for (const name of readdirSync(staged))
        if (name.startsWith(DATABASE_FILE)) rmSync(join(staged, name));
      publish();
    });
  });
}
