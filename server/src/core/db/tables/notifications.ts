import type { NotificationKind } from '@rpg/contract/notifications';
import type { Generated } from 'kysely';

import type { Ddl, Flag } from '../ddl';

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

export async function createNotificationsTables({ table, index, serial }: Ddl): Promise<void> {
  await table('notifications', {
    id: serial,
    recipient: 'text not null',
    kind: 'text not null',
    title: 'text not null',
    body: 'text not null',
    link: 'text',
    subject: 'text not null',
    createdAt: 'bigint not null',
    storedAt: 'bigint not null',
  });
  await index('notifications', ['recipient', 'id']);
  await index('notifications', ['subject']);

  await table('inboxCursors', { userId: 'text not null', confirmedId: 'bigint not null' }, [
    'userId',
  ]);

  await table(
    'notificationPrefs',
    {
      userId: 'text not null',
      kind: 'text not null',
      enabled: 'integer not null',
      sinceId: 'bigint not null',
    },
    ['userId', 'kind'],
  );
  await index('notificationPrefs', ['kind', 'enabled']);

  await table('outsideEvents', { id: 'text not null', receivedAt: 'bigint not null' }, ['id']);
  await index('outsideEvents', ['receivedAt']);

  await table('pushes', {
    id: serial,
    targetUserId: 'text',
    title: 'text not null',
    body: 'text not null',
    sentBy: 'text not null',
    createdAt: 'bigint not null',
    notificationId: 'bigint',
    audience: 'integer not null',
    delivered: 'integer not null',
    optedOut: 'integer not null',
  });
  await index('pushes', ['notificationId']);
  await index('pushes', ['targetUserId']);

  // Lets a push count its audience without reading every account.
  await index('users', ['state', 'id'], { where: `"state" <> 'active'` });
}
