import { restoreBackup, writeBackup } from '../core/db/backup';
import { OwnerError } from '../core/refusal';

function requireSqlite(): void {
  if (!process.env.DATABASE_URL) return;
  throw new OwnerError(
    'DATABASE_URL is set, and this command is for SQLite. Use pg_dump and pg_restore, and copy the folder.',
  );
}

export function backup(dir: string, file: string): void {
  requireSqlite();
  writeBackup(dir, file);
  console.log(`Wrote ${file}. It holds the secrets and members' messages: keep it private.`);
}

export function restore(file: string, dir: string): void {
  requireSqlite();
  restoreBackup(file, dir);
  console.log(`Restored ${dir}. Start it: rpg-community serve ${dir}`);
}
