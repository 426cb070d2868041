import type { LockEvent } from '@rpg/contract/ads';
import type { Generated } from 'kysely';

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
