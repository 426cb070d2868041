import type { Channel } from '@rpg/contract/chat';
import { UNREAD_IDS_LISTED } from '@rpg/contract/chatboxes';

import { type Params, prepared } from '../../core/db/prepared';
import type { Db } from '../../core/db/store';

export type Mark = { userId: string; channel: Channel; throughId: number };

export const raiseMark = prepared((db, param: Params<Mark>) =>
  db
    .insertInto('chatReads')
    .values({ userId: param('userId'), channel: param('channel'), throughId: param('throughId') })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'channel'])
        .doUpdateSet({ throughId: param('throughId') })
        .where('chatReads.throughId', '<', param('throughId')),
    )
    .returning('throughId'),
);

export const selectMarks = (db: Db, userId: string) =>
  db.selectFrom('chatReads').selectAll().where('userId', '=', userId).execute();

const counted = (db: Db, uncounted: string[]) =>
  db
    .selectFrom('chatMessages')
    .select('id')
    .where('blockedBy', 'is', null)
    .where('authorId', 'not in', uncounted)
    .limit(UNREAD_IDS_LISTED + 1);

export const selectUnread = (db: Db, { channel, throughId }: Mark, uncounted: string[]) =>
  counted(db, uncounted)
    .select('createdAt')
    .where('channel', '=', channel)
    .where('id', '>', throughId)
    .orderBy('id', 'desc')
    .execute();

export const selectUnreadMentions = (
  db: Db,
  { userId, channel, throughId }: Mark,
  uncounted: string[],
) =>
  counted(db, uncounted)
    .innerJoin('chatMentions as mention', 'mention.messageId', 'chatMessages.id')
    .where('mention.userId', '=', userId)
    .where('mention.channel', '=', channel)
    .where('mention.messageId', '>', throughId)
    .orderBy('mention.messageId', 'desc')
    .execute();
