import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Db, Tx } from '../../core/db/store';
import type { Audience } from '../../core/db/tables/messages';
import { closeAllSessions } from '../access/actions';
import { setGroups } from '../access/groups/actions';
import { queuePostsBy, queuePostsIn } from '../forum/search/indexing';

/** Begins the id under which a member's data is kept once their id has passed to a newcomer. */
export const FORMER_PREFIX = 'former:';

/** How the schema names a column that holds a member's id. */
const MEMBER_COLUMN =
  /^(user|targetUser|author|sender|actor|admin|reporter|counterpart|ignored|lastPoster|first|second)Id$|By$/;

export const selectReusedIds = (db: Db) =>
  // A literal, as a partial index is not chosen for a bound parameter.
  db.selectFrom('users').select('id').where('idReused', '=', sql.lit(1)).execute();

export async function countFormerSince(db: Db, since: number): Promise<number> {
  const { count } = await db
    .selectFrom('users')
    .select(db.fn.countAll<number>().as('count'))
    .where('id', 'like', `${FORMER_PREFIX}%`)
    .where('asOf', '>', since)
    .executeTakeFirstOrThrow();
  return count;
}

/** Read from the database, so that a new table cannot be forgotten. */
async function memberColumns(db: Db) {
  const tables = await db.introspection.getTables();
  return (
    tables
      // The open sockets that are still to be closed go by the old id.
      .filter(({ name, isView }) => !isView && name !== 'accessChanges')
      // The triggers on other tables expect their names to have moved already.
      .sort(
        (left, right) => Number(right.name === 'searchNames') - Number(left.name === 'searchNames'),
      )
      .flatMap(({ name: table, columns }) =>
        columns
          .filter(({ name, dataType }) => MEMBER_COLUMN.test(name) && /^text$/i.test(dataType))
          .map(({ name }) => ({ table, column: name })),
      )
  );
}

/** A conversation is found by its two members in sorted order, which a new id can upset. */
async function sortPairsOf(db: Db, id: string): Promise<void> {
  const own = db.selectFrom('inboxes').select('conversationId').where('userId', '=', id);
  const pairs = await db.selectFrom('conversations').selectAll().where('id', 'in', own).execute();
  for (const pair of pairs.filter(({ firstId, secondId }) => firstId > secondId)) {
    const swapped = { firstId: pair.secondId, secondId: pair.firstId };
    await db.updateTable('conversations').set(swapped).where('id', '=', pair.id).execute();
  }
}

/** The places where a member's id stands in a column that also holds other things. */
async function moveEmbeddedIds(db: Db, id: string, formerId: string): Promise<void> {
  for (const end of ['from', 'to'] as const) {
    await db
      .updateTable('characterEvents')
      .set(end, formerId)
      .where('kind', '=', 'transfer')
      .where(end, '=', id)
      .execute();
  }
  await db
    .updateTable('reports')
    .set({ subjectId: formerId })
    .where('kind', '=', 'member')
    .where('subjectId', '=', id)
    .execute();

  const messages = await db
    .selectFrom('privateMessages')
    .select(['id', 'audience'])
    .where('audience', 'like', `%${JSON.stringify(id)}%`)
    .execute();
  for (const message of messages) {
    const held = JSON.parse(message.audience!) as Audience;
    const accountIds = held.accountIds.map((one) => (one === id ? formerId : one));
    const audience = JSON.stringify({ ...held, accountIds });
    await db
      .updateTable('privateMessages')
      .set({ audience })
      .where('id', '=', message.id)
      .execute();
  }
}

/** Moves the holder of a reused id, with all that is theirs, to an id of their own. Nothing is deleted. */
export async function freeReusedId(tx: Tx, id: string): Promise<void> {
  const { db, now } = tx;
  const formerId = FORMER_PREFIX + randomUUID();
  const moved = await db
    .updateTable('users')
    .set({
      id: formerId,
      state: sql`case "state" when 'erased' then 'erased' else 'deactivated' end`,
      role: 'player',
      idReused: 0,
      password: null,
      asOf: now,
    })
    .where('id', '=', id)
    .where('idReused', '=', 1)
    .returning('id')
    .execute();
  if (moved.length === 0) return;

  await closeAllSessions(tx, [id]);
  await setGroups(tx, 'account', [{ userId: id, groups: [] }]);
  await db.deleteFrom('notifications').where('recipient', '=', `user:${id}`).execute();
  for (const { table, column } of await memberColumns(db)) {
    const member = sql.ref(column);
    await sql`update ${sql.table(table)} set ${member} = ${formerId} where ${member} = ${id}`.execute(
      db,
    );
  }
  await sortPairsOf(db, formerId);
  await queuePostsBy(tx, formerId);
  // Search also finds a reply by who began its thread.
  const begun = db.selectFrom('threads').select('id').where('authorId', '=', formerId);
  for (const thread of await begun.execute()) await queuePostsIn(tx, thread.id);
  await moveEmbeddedIds(db, id, formerId);
}
