import type { LockEvent } from '@rpg/contract/ads';
import type { Generated } from 'kysely';

import type { Ddl } from '../ddl';

export interface AdsTables {
  /** `day` is a UTC date, such as 2027-03-01. Nothing here tells who saw or clicked. */
  adTallies: { day: string; adId: string; views: number; clicks: number };
  adLockEvents: {
    id: Generated<number>;
    userId: string;
    kind: LockEvent['kind'];
    adminId: string | null;
    reason: string | null;
    until: number | null;
    createdAt: number;
  };
}

export async function createAdsTables({ table, index, serial }: Ddl): Promise<void> {
  await table(
    'adTallies',
    {
      day: 'text not null',
      adId: 'text not null',
      views: 'bigint not null',
      clicks: 'bigint not null',
    },
    ['day', 'adId'],
  );

  await table('adLockEvents', {
    id: serial,
    userId: 'text not null',
    kind: 'text not null',
    adminId: 'text',
    reason: 'text',
    until: 'bigint',
    createdAt: 'bigint not null',
  });
  await index('adLockEvents', ['userId', 'id']);
  await index('adLockEvents', ['createdAt']);

  await index('users', ['adblockFlag', 'state'], { where: '"adblockFlag" = 1' });
  await index('users', ['adExemptUntil'], { where: '"adExemptUntil" is not null' });
}
