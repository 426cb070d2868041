import {
  closeSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join, resolve, sep } from 'node:path';

import Database from 'better-sqlite3';

import { OwnerError } from '../refusal';
import { SETTINGS_FILE } from '../settings/settings';
import { copyToPostgres } from './move';
import { snapshotPostgres } from './postgres-snapshot';
import { DATABASE_FILE } from './sqlite';

// A backup, of either database, is a SQLite file with one more table for the folder's other files.
const FILES = '"backupFiles"';
const DAMAGE = /^SQLITE_(NOTADB|CORRUPT)/;

const isInside = (dir: string, path: string) => resolve(path).startsWith(resolve(dir) + sep);

const ownerFiles = (dir: string): string[] =>
  readdirSync(dir, { recursive: true, encoding: 'utf8' }).filter(
    (path) =>
      !path.startsWith(DATABASE_FILE) &&
      statSync(join(dir, path), { throwIfNoEntry: false })?.isFile(),
  );

function withDatabase(path: string, work: (db: Database.Database) => void): void {
  const db = new Database(path, { fileMustExist: true });
  try {
    work(db);
  } finally {
    db.close();
  }
}

/** One consistent moment of `db`, whoever writes meanwhile, in a file that only we may read. */
function snapshot(db: Database.Database, path: string): void {
  const descriptor = openSync(path, 'wx', 0o600);
  try {
    db.prepare('vacuum into ?').run(path);
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Work happens in a folder that is always removed, so a failure leaves nothing half made. */
async function withScratch(parent: string, work: (scratch: string) => Promise<void>) {
  mkdirSync(parent, { recursive: true, mode: 0o700 });
  const scratch = mkdtempSync(join(parent, '.unfinished-'));
  try {
    await work(scratch);
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

export async function writeBackup(dir: string, file: string, databaseUrl?: string): Promise<void> {
  const needed = databaseUrl ? SETTINGS_FILE : DATABASE_FILE;
  if (!existsSync(join(dir, needed)))
    throw new OwnerError(`${dir} has no ${needed}. Name a folder that has been served.`);
  if (existsSync(file)) throw new OwnerError(`${file} already exists. Choose another name.`);
  if (isInside(dir, file)) throw new OwnerError(`Keep the backup outside ${dir}.`);

  await withScratch(dirname(file), async (scratch) => {
    const copy = join(scratch, DATABASE_FILE);
    if (databaseUrl) await snapshotPostgres(databaseUrl, scratch);
    else withDatabase(join(dir, DATABASE_FILE), (db) => snapshot(db, copy));
    withDatabase(copy, (db) => {
      db.exec(`begin; create table ${FILES} (path text primary key, content blob not null)`);
      const insert = db.prepare(`insert into ${FILES} values (?, ?)`);
      for (const path of ownerFiles(dir))
        insert.run(path.split(sep).join('/'), readFileSync(join(dir, path)));
      db.exec('commit');
    });
    renameSync(copy, file);
  });
}

function unpack(file: string, dir: string, unusable: OwnerError): void {
  const copy = join(dir, DATABASE_FILE);
  withDatabase(file, (db) => {
    const hasFiles = db.prepare(`pragma table_info(${FILES})`).get();
    if (!hasFiles || db.pragma('quick_check', { simple: true }) !== 'ok') throw unusable;
    snapshot(db, copy);
  });
  withDatabase(copy, (db) => {
    const files = db.prepare<[], { path: string; content: Buffer }>(`select * from ${FILES}`);
    for (const { path, content } of files.iterate()) {
      const target = join(dir, path);
      if (!isInside(dir, target)) throw unusable;
      mkdirSync(dirname(target), { recursive: true, mode: 0o700 });
      writeFileSync(target, content, { mode: 0o600, flag: 'wx', flush: true });
    }
    db.exec(`drop table ${FILES}`);
  });
}

export async function restoreBackup(
  file: string,
  dir: string,
  databaseUrl?: string,
): Promise<void> {
  if (!existsSync(file)) throw new OwnerError(`${file} does not exist.`);
  if (existsSync(dir) && readdirSync(dir).length > 0)
    throw new OwnerError(`${dir} is not empty. Restore into a new folder.`);
  const unusable = new OwnerError(`${file} is not a backup, or is damaged.`);

  await withScratch(dir, async (scratch) => {
    try {
      unpack(file, scratch, unusable);
    } catch (error) {
      throw error instanceof Database.SqliteError && DAMAGE.test(error.code) ? unusable : error;
    }
    if (databaseUrl) await copyToPostgres(scratch, databaseUrl);
    for (const name of readdirSync(scratch)) {
      if (!databaseUrl || !name.startsWith(DATABASE_FILE))
        renameSync(join(scratch, name), join(dir, name));
    }
  });
}
