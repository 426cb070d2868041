import type { Ddl } from '../ddl';
import { dropTrigger } from '../triggers';

export async function up(ddl: Ddl): Promise<void> {
  await dropTrigger(ddl, 'users_renames_counted');
  await ddl.run(`delete from "sharedValues" where "key" = 'renames'`);
  // 1.0.0 refuses a database that lists more than its own four migrations.
  await ddl.run('insert into "migrations" values (5)');
}
