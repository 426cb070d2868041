import type { Channel } from '@rpg/contract/chat';
import { SUGGESTIONS_LISTED } from '@rpg/contract/chatboxes';
import { sql } from 'kysely';

import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';
import type { Caller } from '../access/caller';
import { adminsAndMembersOf, GROUP_IDS } from '../access/groups/queries';
import { membersWhoMeet } from '../access/rights';
import { membersByPrefix } from '../members/queries';

/** Where two accounts share a name, the later claim comes last. */
export const selectNamed = (db: Db, keys: string[]) =>
  db
    .selectFrom('users')
    .select(['id', 'nameKey', 'role', GROUP_IDS])
    .where('nameKey', 'in', keys)
    .where('state', '=', 'active')
    .orderBy('claimedAt')
    .execute();

export const insertMention = (db: Db, row: Schema['chatMentions']) =>
  db.insertInto('chatMentions').values(row).execute();

export const selectMentioningSince = (db: Db, authorId: string, since: number) =>
  db
    .selectFrom('chatMessages')
    .select('id')
    .where('authorId', '=', authorId)
    .where('createdAt', '>=', since)
    .where('text', 'like', '%@%')
    .execute();

export function selectReadersByPrefix(db: Db, caller: Caller, channel: Channel, key: string) {
  if (channel === 'public') {
    return membersByPrefix(db, key)
      .select('username as name')
      .where('users.id', '<>', caller.id)
      .limit(SUGGESTIONS_LISTED)
      .execute();
  }
  // Read from the few readers, and not from all the names that begin so.
  const readers =
    channel === 'admin'
      ? membersWhoMeet(db, caller.groupSettings, 'staff')
      : adminsAndMembersOf(db, [channel]);
  return db
    .selectFrom('users')
    .select(['id', 'username as name'])
    .where('id', 'in', readers)
    .where('id', '<>', caller.id)
    .where('state', '=', 'active')
    .where(sql<boolean>`substr("searchKey", 1, ${sql.lit([...key].length)}) = ${key}`)
    .orderBy('searchKey')
    .limit(SUGGESTIONS_LISTED)
    .execute();
}
