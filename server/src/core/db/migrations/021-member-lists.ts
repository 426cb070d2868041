import type { Ddl } from '../ddl';

export async function up({ index, run, dialect }: Ddl): Promise<void> {
  await index('users', ['nameKey', 'id'], {
    where: '"adblockFlag" = 1 or "adExemptUntil" is not null',
  });
  await run('drop index "users_flagged"');
  await run('drop index "users_adblockFlag_state_some"');
  await index('users', ['adblockFlag', 'searchKey', 'state', 'adExemptUntil'], {
    where: '"adblockFlag" = 1',
  });
  // With the member in the index, a filtered search passes over names without reading their rows.
  await run('drop index "searchNames_standing_key_id"');
  await index('searchNames', ['standing', 'key', 'id', 'userId']);

  if (dialect === 'postgres') return;
  for (const [name, condition] of Object.entries({
    banned: '"banned" = 1 or "appBanReason" is not null or "gameBanReason" is not null',
    muted: '"mutedUntil" is not null',
  }))
    await run(`create index "users_${name}_byName" on "users" ("searchKey") where ${condition}`);
}
