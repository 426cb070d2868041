import {
  closeSync,
  existsSync,
  fsyncSync,
  openSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
} from 'node:fs';
import { dirname, join, resolve, sep } from 'node:path';

import Database from 'better-sqlite3';

import { OwnerError } from '../refusal';
import { withScratch } from '../scratch-folder';
import { SETTINGS_FILE } from '../settings/settings';
import { RECORD_FILE, requireOwnPostgres, requireOwnSqlite } from './folder-database';
import { maintainPostgres } from './postgres';
import { snapshotPostgres } from './postgres-snapshot';
import { DATABASE_FILE } from './sqlite';

/** A backup, of either database, is a SQLite file with this table for the folder's other files. */
export const FILES_TABLE = '"backupFiles"';

export const isInside = (dir: string, path: string) => resolve(path).startsWith(resolve(dir) + sep);

const ownerFiles = (dir: string): string[] =>
  readdirSync(dir, { recursive: true, encoding: 'utf8' }).filter(
    (path) =>
      !path.startsWith(DATABASE_FILE) &&
      !path.startsWith(RECORD_FILE) &&
      statSync(join(dir, path), { throwIfNoEntry: false })?.isFile(),
  );

export function withDatabase(path: string, work: (db: Database.Database) => void): void {
  const db = new Database(path, { fileMustExist: true });
  try {
    work(db);
  } finally {
    db.close();
  }
}

/** Copies `db` as of one moment into a private file, without holding up its writers. */
export function snapshot(db: Database.Database, path: string): void {
  const descriptor = openSync(path, 'wx', 0o600);
  try {
    db.prepare('vacuum into ?').run(path);
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** The file appears whole or not at all. */
export async function writeBackup(dir: string, file: string, databaseUrl?: string): Promise<void> {
  if (databaseUrl) await maintainPostgres(databaseUrl, (pg) => requireOwnPostgres(dir, pg.reader));
  else requireOwnSqlite(dir);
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
      db.exec(`begin; create table ${FILES_TABLE} (path text primary key, content blob not null)`);
      const insert = db.prepare(`insert into ${FILES_TABLE} values (?, ?)`);
      for (const path of ownerFiles(dir))
        insert.run(path.split(sep).join('/'), readFileSync(join(dir, path)));
      db.exec('commit');
    });
    renameSync(copy, file);
  });
}
