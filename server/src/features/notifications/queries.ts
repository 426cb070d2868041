import { NOTIFICATION_MAX_AGE_MS, NOTIFICATION_PAGE_SIZE } from '@rpg/contract/notifications';
import type { Updateable } from 'kysely';

import { type Params, prepared, preparedOne } from '../../core/db/prepared';
import { deleteSome, RETENTION_SLICE } from '../../core/db/retention';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';
import type { Caller } from '../access/caller';

const ITEM_COLUMNS = [
  'n.id',
  'n.kind',
  'n.title',
  'n.body',
  'n.titlePhrase',
  'n.bodyPhrase',
  'n.link',
  'n.subject',
  'n.createdAt',
] as const;

export const recipientOf = (userId: string): string => `user:${userId}`;

/** One member's view of the notifications after an id. */
export const viewOf = ({ id, rights }: Caller, after: number, now: number) => ({
  userId: id,
  own: recipientOf(id),
  group: rights.fullAdmin ? 'admins' : 'everyone',
  after,
  oldest: now - NOTIFICATION_MAX_AGE_MS,
});

type View = ReturnType<typeof viewOf>;

const inbox = (db: Db, param: Params<View>) =>
  db
    .selectFrom('notifications as n')
    .where('n.recipient', 'in', [param('own'), param('group'), 'everyone'])
    .where('n.id', '>', param('after'))
    .where('n.createdAt', '>=', param('oldest'))
    .where(
      'n.storedAt',
      '>=',
      db.selectFrom('users').select('firstSeenAt').where('id', '=', param('userId')),
    )
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('notificationPrefs as pref')
            .select('pref.kind')
            .where('pref.userId', '=', param('userId'))
            .whereRef('pref.kind', '=', 'n.kind')
            .where('pref.enabled', '=', 0)
            .whereRef('pref.sinceId', '<', 'n.id'),
        ),
      ),
    )
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('notificationGaps as gap')
            .select('gap.kind')
            .where('gap.userId', '=', param('userId'))
            .whereRef('gap.kind', '=', 'n.kind')
            .whereRef('gap.throughId', '>=', 'n.id')
            .whereRef('gap.afterId', '<', 'n.id'),
        ),
      ),
    );

const pageBy = (direction: 'asc' | 'desc') =>
  prepared((db, param: Params<View>) =>
    inbox(db, param)
      .select(ITEM_COLUMNS)
      .orderBy('n.id', direction)
      .limit(NOTIFICATION_PAGE_SIZE + 1),
  );

export const selectOldestFirst = pageBy('asc');
export const selectNewestFirst = pageBy('desc');

export type ItemRow = Awaited<ReturnType<typeof selectOldestFirst>>[number];

const countPushes = (figure: 'delivered' | 'optedOut') =>
  prepared((db, param: Params<View & { through: number }>) =>
    db
      .updateTable('pushes')
      .set((eb) => ({ [figure]: eb(figure, '+', 1) }))
      .where(
        'notificationId',
        'in',
        inbox(db, param).select('n.id').where('n.id', '<=', param('through')),
      ),
  );

export const countPushesDelivered = countPushes('delivered');
export const countPushesOptedOut = countPushes('optedOut');

export const insertNotification = preparedOne(
  (db, param: Params<Omit<Schema['notifications'], 'id'>>) =>
    db
      .insertInto('notifications')
      .values({
        recipient: param('recipient'),
        kind: param('kind'),
        title: param('title'),
        body: param('body'),
        titlePhrase: param('titlePhrase'),
        bodyPhrase: param('bodyPhrase'),
        link: param('link'),
        subject: param('subject'),
        createdAt: param('createdAt'),
        storedAt: param('storedAt'),
      })
      .returning('id'),
);

export const updateBySubject = (
  db: Db,
  subject: string,
  changes: Updateable<Schema['notifications']>,
) =>
  db
    .updateTable('notifications')
    .set(changes)
    .where('subject', '=', subject)
    .returning('recipient')
    .execute();

export const deleteBySubjects = (db: Db, subjects: string[]) =>
  db.deleteFrom('notifications').where('subject', 'in', subjects).returning('recipient').execute();

const selectLatest = preparedOne((db) =>
  db.selectFrom('notifications').select('id').orderBy('id', 'desc').limit(1),
);

export const selectLatestId = async (db: Db): Promise<number> =>
  (await selectLatest(db, {}))?.id ?? 0;

const selectCursor = preparedOne((db, param: Params<{ userId: string }>) =>
  db.selectFrom('inboxCursors').select('confirmedId').where('userId', '=', param('userId')),
);

export const selectConfirmedId = async (db: Db, userId: string): Promise<number> =>
  (await selectCursor(db, { userId }))?.confirmedId ?? 0;

export const upsertCursor = prepared((db, param: Params<Schema['inboxCursors']>) =>
  db
    .insertInto('inboxCursors')
    .values({ userId: param('userId'), confirmedId: param('confirmedId') })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ confirmedId: param('confirmedId') }),
    ),
);

export async function deleteAllOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('notifications').where('recipient', '=', recipientOf(userId)).execute();
  await db.deleteFrom('notificationPrefs').where('userId', '=', userId).execute();
  await db.deleteFrom('notificationGaps').where('userId', '=', userId).execute();
  await db.deleteFrom('notificationReads').where('userId', '=', userId).execute();
  await db.deleteFrom('inboxCursors').where('userId', '=', userId).execute();
  await db.deleteFrom('pushes').where('targetUserId', '=', userId).execute();
}

/** Rows are stored in time order, so the old ones are among the first and need no index. */
export function deleteExpired(db: Db, now: number): Promise<number> {
  const first = db.selectFrom('notifications').select('id').orderBy('id').limit(RETENTION_SLICE);
  return deleteSome(db, 'notifications', ['id'], (rows) =>
    rows.where('id', 'in', first).where('createdAt', '<', now - NOTIFICATION_MAX_AGE_MS),
  );
}
