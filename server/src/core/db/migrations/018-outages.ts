import type { Ddl } from '../ddl';

const SAMPLE_MS = 300_000;

export async function up({ table, run }: Ddl): Promise<void> {
  await table(
    'outages',
    { startedAt: 'bigint not null', until: 'bigint not null', recovered: 'integer not null' },
    ['startedAt'],
  );
  // Each unbroken run of samples without players was an outage.
  await run(`insert into "outages" ("startedAt", "until", "recovered")
    select "first", coalesce(back."at", "last"), case when back."at" is null then 0 else 1 end
    from (
      select min("at") as "first", max("at") as "last" from (
        select "at", "at" - ${SAMPLE_MS} * row_number() over (order by "at") as "run"
        from "playerSamples" where "players" is null
      ) down group by "run"
    ) runs left join "playerSamples" back on back."at" = "last" + ${SAMPLE_MS}`);
}
