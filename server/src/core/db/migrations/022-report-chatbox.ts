import type { Ddl } from '../ddl';

export async function up({ index, run }: Ddl): Promise<void> {
  await run('alter table "reports" add column "channel" text');
  await run(`update "reports" set "channel" = (
    select "channel" from "chatMessages" where "id" = cast("reports"."subjectId" as bigint))
    where "kind" = 'chat'`);
  // The open reports are counted without reading their rows.
  await index('reports', ['closing', 'id', 'kind', 'channel', 'authorId', 'subjectId'], {
    where: '"closing" is null',
  });
}
