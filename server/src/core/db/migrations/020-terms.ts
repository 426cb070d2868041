import type { Ddl } from '../ddl';

export async function up({ run }: Ddl): Promise<void> {
  await run('alter table "users" add column "termsAcceptedAt" bigint');
}
