import { copyToPostgres } from '../core/db/move';
import { OwnerError } from '../core/refusal';

export async function moveToPostgres(dir: string): Promise<void> {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw new OwnerError('Set DATABASE_URL to an empty PostgreSQL database.');
  const rows = await copyToPostgres(dir, DATABASE_URL);
  console.log(
    `Copied ${rows} rows. From now on, every command needs this DATABASE_URL. Once all is well, delete community.db.`,
  );
}
