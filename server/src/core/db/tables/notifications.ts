import type { NotificationKind } from '@rpg/contract/notifications';
import type { Generated } from 'kysely';

import type { Flag } from '../flag';

export interface NotificationsTables {
  /** One row however many members it is for. */
  notifications: {
    id: Generated<number>;
    /** `everyone`, `admins` or `user:ID`. */
    recipient: string;
    kind: NotificationKind;
    title: string;
    body: string;
    link: string | null;
    subject: string;
    createdAt: number;
    /** Members first seen after this never get it. */
    storedAt: number;
  };
  /** How far any of a member's devices has shown their inbox. */
  inboxCursors: { userId: string; confirmedId: number };
  /** A toggle with no row is on. Switching one on brings nothing up to `sinceId`. */
  notificationPrefs: { userId: string; kind: NotificationKind; enabled: Flag; sinceId: number };
  outsideEvents: { id: string; receivedAt: number };
  pushes: {
    id: Generated<number>;
    targetUserId: string | null;
    title: string;
    body: string;
    sentBy: string;
    createdAt: number;
    notificationId: number | null;
    audience: number;
    delivered: number;
    optedOut: number;
  };
}
