import type { Ddl } from '../ddl';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

/**
 * A point that can be thinned expires a fixed age after the next one came. For the others, the
 * points lost before the next one that is held lay in the same six hours as it.
 */
async function dateOutdatedPoints({ run }: Ddl): Promise<void> {
  await run('alter table "characterPoints" add column "outdatedAt" bigint');
  const ageAtExpiry = [366 * DAY, 32 * DAY, 8 * DAY, 2 * DAY]
    .map((age) => `when "expiresAt" - "at" >= ${age} then ${age}`)
    .join(' ');
  await run(`update "characterPoints" set "outdatedAt" = coalesce(
    "expiresAt" - case ${ageAtExpiry} else ${3 * HOUR} end,
    (select min(later."at") / ${6 * HOUR} * ${6 * HOUR} from "characterPoints" later
      where later."characterId" = "characterPoints"."characterId"
      and later."at" > "characterPoints"."at"))`);
}

export async function up(ddl: Ddl): Promise<void> {
  for (const table of ['characters', 'characterPoints', 'characterEvents']) {
    await ddl.run(`alter table "${table}" rename column "tenure" to "ownership"`);
  }
  await dateOutdatedPoints(ddl);

  await ddl.run('alter table "adTallies" rename to "adCounts"');
  await ddl.table(
    'adChecks',
    { userId: 'text not null', checkedAt: 'bigint not null', turnedBlockedAt: 'bigint' },
    ['userId'],
  );
  await ddl.index('adChecks', ['checkedAt']);
}
