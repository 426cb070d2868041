import { expect, test } from 'vitest';

import { HOUR } from '../../../core/clock';
import { keyed, moderationScene } from './scene';

const MUTES = '/admin/users/id-Troll/mutes';

test('a mute reaches an open socket with its reason, and ends by itself', async () => {
  const { community, admin, sockets, say } = await moderationScene();
  await admin.post(MUTES, keyed({ minutes: 60, reason: 'Flooding' }));
  await expect
    .poll(() => sockets.troll.heard('me.changed'))
    .toMatchObject([{ mute: { reason: 'Flooding' } }]);
  expect((await say('Hello?')).error).toBe('muted');
  community.clock.advance(HOUR);
  expect((await say('Hello?')).text).toBe('Hello?');
});

test('a lifted mute keeps its row, and lifting a replaced one spares its successor', async () => {
  const { community, admin, say } = await moderationScene();
  const max = await community.admin('Max');
  const first = (await admin.post(MUTES, keyed({ minutes: 60, reason: 'Once' }))).body;
  const second = (await admin.post(MUTES, keyed({ minutes: 600, reason: 'Again' }))).body;
  await max.post(`/admin/mutes/${first.id}/revoke`, {});
  expect((await say('Hello?')).error).toBe('muted');
  await max.post(`/admin/mutes/${second.id}/revoke`, {});
  expect((await say('Hello?')).text).toBe('Hello?');
  expect((await admin.get('/admin/users/id-Troll/moderation')).body.mutes).toMatchObject([
    {
      reason: 'Again',
      inForce: false,
      replaced: false,
      by: { name: 'Ada' },
      revoked: { by: { name: 'Max' } },
    },
    { reason: 'Once', inForce: false, replaced: true, revoked: { by: { name: 'Ada' } } },
  ]);
});

test('a mute needs a player, a reason and a length', async () => {
  const { admin } = await moderationScene();
  const replies = [
    await admin.post('/admin/users/id-Ada/mutes', keyed({ minutes: 5, reason: 'Test' })),
    await admin.post('/admin/users/nobody/mutes', keyed({ minutes: 5, reason: 'Test' })),
    await admin.post(MUTES, keyed({ minutes: 5, reason: '\u200b' })),
    await admin.post(MUTES, keyed({ minutes: 0, reason: 'Test' })),
  ];
  expect(replies.map(({ status }) => status)).toEqual([400, 404, 400, 400]);
});

test('a bulk removal blocks exactly what was counted, and its undoing restores exactly that', async () => {
  const { community, admin, sockets, say, chat } = await moderationScene();
  await say('Long ago');
  community.clock.advance(2 * HOUR);
  await say('One');
  await sockets.admin.ask('message.block', { id: (await say('Blocked alone')).id });
  await say('Innocent', sockets.ann);
  await say('Two');
  const { count, order } = (await admin.get('/admin/users/id-Troll/bulk-removal?kind=chat&hours=1'))
    .body;
  await say('After the count');

  const bulkRemoval = (await admin.post('/admin/users/id-Troll/bulk-removals', keyed(order))).body;
  expect([count, bulkRemoval.count]).toEqual([2, 2]);
  expect(await chat()).toEqual(['Long ago', '', '', 'Innocent', '', 'After the count']);
  await expect
    .poll(() =>
      sockets.ann.heard('messages.moderated').map(({ ids, blocked }) => [ids.sort(), blocked]),
    )
    .toEqual([[['2', '5'], true]]);
  expect(sockets.ann.heard('message.blocked')).toHaveLength(1);
  expect((await admin.post('/admin/users/id-Troll/bulk-removals', keyed(order))).status).toBe(409);

  await admin.post(`/admin/bulk-removals/${bulkRemoval.id}/revoke`, {});
  expect(await chat()).toEqual(['Long ago', 'One', '', 'Innocent', 'Two', 'After the count']);
});

test("a bulk removal's preview counts every message of a flood, and none from before its window", async () => {
  const { community, admin, say } = await moderationScene();
  await say('Long ago');
  community.clock.advance(2 * HOUR);
  for (let sent = 1; sent <= 12; sent++) {
    await say(`Flood ${sent}`);
    const preview = await admin.get('/admin/users/id-Troll/bulk-removal?kind=chat&hours=1');
    expect(preview.body.count).toBe(sent);
  }
});

test('a hidden post leaves every preview but keeps its place, and admins read it in the panel', async () => {
  const { admin, troll, ann, startThread } = await moderationScene();
  const { threadId } = await startThread('Meeting', 'Tonight');
  await ann.post(`/forum/threads/${threadId}/posts`, keyed({ body: 'I will come' }));
  const spam = (await troll.post(`/forum/threads/${threadId}/posts`, keyed({ body: 'Cheap gold' })))
    .body;
  const paths = [`/forum/threads/${threadId}/posts`, '/forum/recent', '/notifications'];
  const seenByAnn = async () =>
    JSON.stringify(await Promise.all(paths.map(async (path) => (await ann.get(path)).body)));

  await admin.put(`/admin/posts/${spam.id}/hidden`, { hidden: true });
  expect(await seenByAnn()).not.toContain('Cheap gold');
  expect((await ann.get(paths[0]!)).body.items[2]).toMatchObject({ position: 3, hidden: true });
  expect((await admin.get('/admin/users/id-Troll/content?kind=post')).body.items).toMatchObject([
    { text: 'Cheap gold', hidden: true, thread: { title: 'Meeting' } },
    { text: 'Tonight', hidden: false },
  ]);
  await admin.put(`/admin/posts/${spam.id}/hidden`, { hidden: false });
  expect(await seenByAnn()).toContain('Cheap gold');
});

test("a member's messages leave out the admin chatbox", async () => {
  const { admin, sockets, say } = await moderationScene();
  await say('In public', sockets.admin);
  await say('Among admins', sockets.admin, 'admin');
  expect((await admin.get('/admin/users/id-Ada/content?kind=chat')).body.items).toMatchObject([
    { text: 'In public' },
  ]);
});

test('a shorter mute leaves a longer one in force unless it is told to shorten it', async () => {
  const { admin, troll, audit } = await moderationScene();
  const long = (await admin.post(MUTES, keyed({ minutes: 30 * 24 * 60, reason: 'Scam' }))).body;
  expect((await admin.post(MUTES, keyed({ minutes: 60, reason: 'Spam' }))).body).toEqual(long);
  expect((await troll.get('/me')).body.mute).toEqual({ until: long.until, reason: 'Scam' });

  await admin.post(MUTES, keyed({ minutes: 60, reason: 'Appeal', shorten: true }));
  expect((await troll.get('/me')).body.mute.reason).toBe('Appeal');
  expect((await audit()).map(({ detail }) => detail)).toEqual([
    'For 1 hour: Appeal',
    'For 30 days: Scam',
  ]);
});

test('undoing a bulk removal spares what was restored and removed again since', async () => {
  const { admin, sockets, say, chat } = await moderationScene();
  const [one, two] = [await say('One'), await say('Two'), await say('Three')];
  const remove = async (fromId, throughId) =>
    (
      await admin.post(
        '/admin/users/id-Troll/bulk-removals',
        keyed({ kind: 'chat', fromId, throughId }),
      )
    ).body;
  const first = await remove('1', '3');
  await sockets.admin.ask('message.unblock', { id: one.id });
  await sockets.admin.ask('message.block', { id: one.id });
  await sockets.admin.ask('message.unblock', { id: two.id });
  const second = await remove(two.id, two.id);

  await admin.post(`/admin/bulk-removals/${first.id}/revoke`, {});
  expect(await chat()).toEqual(['', '', 'Three']);
  await admin.post(`/admin/bulk-removals/${second.id}/revoke`, {});
  expect(await chat()).toEqual(['', 'Two', 'Three']);
});

test('a bulk removal of posts is one event and one audit entry, and so is its undoing', async () => {
  const { admin, ann, troll, sockets, startThread, audit } = await moderationScene();
  const { threadId } = await startThread('Gold', 'Cheap gold');
  await troll.post(`/forum/threads/${threadId}/posts`, keyed({ body: 'More gold' }));
  const thread = async () =>
    JSON.stringify((await ann.get(`/forum/threads/${threadId}/posts`)).body);
  const { order } = (await admin.get('/admin/users/id-Troll/bulk-removal?kind=post&hours=1')).body;
  const { id } = (await admin.post('/admin/users/id-Troll/bulk-removals', keyed(order))).body;
  expect(await thread()).not.toMatch(/gold/i);
  await admin.post(`/admin/bulk-removals/${id}/revoke`, {});
  expect(await thread()).toContain('More gold');

  await expect.poll(() => sockets.ann.heard('posts.moderated')).toHaveLength(2);
  expect(await audit('topic=moderation')).toMatchObject([
    { action: 'bulkRemoval.revoke', detail: '2 posts' },
    { action: 'bulkRemoval.apply', detail: '2 posts' },
  ]);
});
