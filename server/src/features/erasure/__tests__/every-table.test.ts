import { expect, it } from 'vitest';

import { accepted } from '../../../testing/client';
import { syncWebsite } from '../../../testing/linked-community';
import { columnsHolding, emptyAmong, readTables } from '../../../testing/tables';
import { fullCommunity, testCommunity } from '../../../testing/test-community';

/** No row of these holds a member's id. Every other table must hold Ann's before the erasure. */
const WITHOUT_MEMBERS = [
  ...['adCounts', 'bridgeBlocks', 'bridgeUpdates', 'crashReports', 'deletedPosts', 'gameBans'],
  ...['erasedMessages', 'erasedSessions', 'groupDetails', 'outages', 'outsideEvents'],
  ...['playerSamples', 'postTerms', 'postsToIndex', 'sharedValues', 'threadCounts'],
  ...['bulkRemovalItems', 'characterMoves', 'characterPoints', 'characterReports', 'postVersions'],
];

/** What is public, and what she did as staff. The id leads only to "Deleted member". */
const KEEPS_THE_ID = [
  ...['users.id', 'accessChanges.userId', 'auditEntries.actorId', 'auditEntries.targetUserId'],
  ...['chatMessages.authorId', 'posts.authorId', 'threads.authorId', 'threads.lastPosterId'],
  ...['adLockEvents.adminId', 'appBans.bannedBy', 'appBans.liftedBy', 'bulkRemovals.adminId'],
  ...['chatMessages.blockedBy', 'chatboxes.pinnedBy', 'mutes.adminId', 'mutes.revokedBy'],
  ...['pushes.sentBy', 'reports.closedBy'],
  // Among the recipients of another member's message to several.
  'privateMessages.audience',
];

it('leaves nothing personal in any table, also after the next sync', async () => {
  const { community, ann } = await fullCommunity();
  const read = () => readTables(community.services.store.db);
  const before = await read();
  expect(emptyAmong(before), 'tables that testing/full-community leaves empty').toEqual([]);
  const holdingHer = columnsHolding(before, ann.id).map((column) => column.split('.')[0]);
  expect(Object.keys(before).filter((table) => !holdingHer.includes(table))).toEqual(
    Object.keys(before).filter((table) => WITHOUT_MEMBERS.includes(table)),
  );

  async function expectErased() {
    const after = await read();
    // Another member typed "@SecretAnn" there.
    expect(columnsHolding(after, 'secret')).toEqual(['chatMessages.text']);
    expect(columnsHolding(after, ann.id)).toEqual(KEEPS_THE_ID.toSorted());
    expect([after.characterPoints, after.characterMoves]).toEqual([[], []]);
  }
  await accepted(community.ingest.delete(`/accounts/${ann.id}`));
  await expectErased();

  await community.restart();
  await community.services.store.write(({ db }) => db.deleteFrom('bridgeBlocks').execute());
  await syncWebsite(community);
  await expectErased();
});

it('forgets when a member was online, although the erasure itself closes their socket', async () => {
  const community = await testCommunity();
  const ann = await community.member('Ann');
  const socket = await ann.connect();
  await accepted(community.ingest.delete(`/accounts/${ann.id}`));
  await expect.poll(() => socket.connected).toBe(false);
  await community.services.jobs.run('presence');
  await community.services.jobs.run('prune presence of the erased');
  expect((await readTables(community.services.store.db)).presence).toEqual([]);
});
