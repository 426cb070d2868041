import { writeBackup } from '../core/db/backup';
import { restoreBackup } from '../core/db/restore';
import { exitOnSignal } from './signals';

const { DATABASE_URL } = process.env;
const DATABASE = DATABASE_URL ? 'PostgreSQL' : 'SQLite';

export async function backup(dir: string, file: string): Promise<void> {
  exitOnSignal();
  await writeBackup(dir, file, DATABASE_URL);
  console.log(
    `Wrote ${file} from ${DATABASE}. It holds the secrets and members' messages: keep it private.`,
  );
}

export async function restore(file: string, dir: string): Promise<void> {
  exitOnSignal();
  await restoreBackup(file, dir, DATABASE_URL);
  console.log(`Restored ${dir} on ${DATABASE}. Start it: rpg-community serve ${dir}`);
}
