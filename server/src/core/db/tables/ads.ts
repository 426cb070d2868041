import type { LockEvent } from '@rpg/contract/ads';
import type { Generated } from 'kysely';

export interface AdsTables {
  /** `day` is a UTC date, such as 2027-03-01. Nothing here tells who saw or clicked. */
  adCounts: { day: string; adId: string; views: number; clicks: number };
  /** Each member's latest check. `turnedBlockedAt` is null unless it went from loaded to blocked. */
  adChecks: { userId: string; checkedAt: number; turnedBlockedAt: number | null };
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
