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
    /** The code and data of `title` and `body`, as JSON, where they are sentences of ours. */
    titlePhrase: string | null;
    bodyPhrase: string | null;
    link: string | null;
    subject: string;
    createdAt: number;
    /** Members first seen after this never get it. */
    storedAt: number;
  };
  /** How far any of a member's devices has shown their inbox. */
  inboxCursors: { userId: string; confirmedId: number };
  notificationReads: { userId: string; notificationId: number };
  /** A toggle with no row is on. While one is off, what follows `sinceId` is withheld. */
  notificationPrefs: { userId: string; kind: NotificationKind; enabled: Flag; sinceId: number };
  /** The ids that were given out while a toggle was off, which stay withheld. */
  notificationGaps: { userId: string; kind: NotificationKind; afterId: number; throughId: number };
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
