import { expect, test } from 'vitest';

import { keyed, moderationScene } from './scene';

const MUTE = { minutes: 60, reason: 'Spam' };

test('an admin neither sees, hears of nor closes a report about themselves', async () => {
  const { community, admin, sockets, say, report, queue, audit } = await moderationScene();
  const max = await community.admin('Max');
  const maxSocket = await max.connect();
  await report('chat', (await say('Rude', sockets.admin)).id);
  const [{ id, reports }] = (await max.get('/admin/reports')).body.items;
  expect(reports).toMatchObject([{ by: { name: 'Ann' } }]);

  expect(await queue()).toEqual([]);
  expect((await admin.get('/admin/reports/count')).body.open).toBe(0);
  expect((await admin.get('/admin/overview')).body.openReports).toBe(0);
  expect((await admin.get('/admin/users/id-Ada/moderation')).body.reports.open).toBe(0);
  expect((await admin.post(`/admin/reports/${id}/close`, keyed({}))).status).toBe(404);

  await max.post(`/admin/reports/${id}/close`, keyed({}));
  expect([await queue('status=closed'), await audit('topic=reports')]).toEqual([[], []]);
  expect((await admin.post(`/admin/reports/${id}/reopen`, {})).status).toBe(404);
  await expect.poll(() => maxSocket.heard('moderation.changed')).toHaveLength(2);
  expect(sockets.admin.heard('moderation.changed')).toEqual([]);
});

test('with nobody else who may close it, its subject does, blind to the reporter and audited', async () => {
  const { community, admin, ann, report, queue, audit } = await moderationScene();
  const moe = await community.staff('Moe', ['moderate']);
  await community.account('Max', { role: 'admin', banned: true });
  const message = (await admin.post('/messages', keyed({ to: 'Ann', text: 'Listen, Ann' }))).body;
  await report('pm', message.id, ann, { note: 'Ann here' });

  const [own] = await queue();
  expect(JSON.stringify(own)).not.toContain('Ann');
  expect((await moe.get('/admin/reports')).body.items).toMatchObject([{ canAct: false }]);
  expect((await moe.post(`/admin/reports/${own.id}/close`, keyed({}))).status).toBe(403);
  const closed = await admin.post(`/admin/reports/${own.id}/close`, keyed({}));
  expect(JSON.stringify(closed.body)).not.toContain('Ann');
  expect(await audit()).toMatchObject([
    { action: 'report.dismiss', actor: { name: 'Ada' }, target: { name: 'Ada' } },
  ]);
});

test('a moderator does nothing to someone who holds a permission that they lack', async () => {
  const { community, admin, say, startThread } = await moderationScene();
  const post = await startThread('Hello', 'There');
  const { id } = await say('Gold');
  const order = { kind: 'chat', fromId: id, throughId: id };
  const removal = (await admin.post('/admin/users/id-Troll/bulk-removals', keyed(order))).body;
  const mute = (await admin.post('/admin/users/id-Troll/mutes', keyed(MUTE))).body;
  const moe = await community.staff('Moe', ['moderate']);
  const attempts = async () =>
    [
      await moe.post(`/admin/bulk-removals/${removal.id}/revoke`, {}),
      await moe.post('/admin/users/id-Troll/bulk-removals', keyed(order)),
      await moe.post(`/admin/mutes/${mute.id}/revoke`, {}),
      await moe.post('/admin/users/id-Troll/mutes', keyed(MUTE)),
      await moe.put(`/admin/posts/${post.id}/hidden`, { hidden: true }),
    ].map(({ status }) => status);

  await community.staff('Troll', ['push']);
  expect(await attempts()).toEqual([403, 403, 403, 403, 403]);
  await community.staff('Troll', ['moderate']);
  expect(await attempts()).toEqual([200, 200, 200, 200, 200]);
});

test('a muted moderator cannot lift their own mute', async () => {
  const { community, admin } = await moderationScene();
  const moe = await community.staff('Moe', ['moderate']);
  const mute = (await admin.post('/admin/users/id-Moe/mutes', keyed(MUTE))).body;
  expect((await moe.post(`/admin/mutes/${mute.id}/revoke`, {})).status).toBe(403);
  expect(
    (await moe.post('/admin/users/id-Moe/mutes', keyed({ ...MUTE, minutes: 1, shorten: true })))
      .status,
  ).toBe(403);
});

test('a board that a moderator cannot read stays out of their reports, activity and audit log', async () => {
  const { community, admin, report } = await moderationScene({
    settings: { groups: { police: {} } },
    files: { 'categories.yaml': '- { id: pd, title: Police, read: [police] }' },
  });
  const cop = await community.member('Cop', { groups: ['police'] });
  const moe = await community.staff('Moe', ['moderate', 'audit']);
  const thread = (
    await cop.post('/forum/categories/pd/threads', keyed({ title: 'Raid', body: 'At dawn' }))
  ).body;
  const post = (await cop.post(`/forum/threads/${thread.id}/posts`, keyed({ body: 'Quietly' })))
    .body;
  expect((await report('post', post.id)).status).toBe(404);
  await report('post', post.id, admin);
  await admin.put(`/admin/posts/${post.id}/hidden`, { hidden: true });
  await admin.patch(`/forum/threads/${thread.id}`, { locked: true });

  const counts = (viewer) =>
    Promise.all(
      ['/admin/reports', '/admin/users/id-Cop/content?kind=post', '/admin/audit'].map(
        async (path) => (await viewer.get(path)).body.items.length,
      ),
    );
  expect([await counts(admin), await counts(moe)]).toEqual([
    [1, 2, 2],
    [0, 0, 0],
  ]);
  expect((await moe.get('/admin/users/id-Cop/bulk-removal?kind=post&hours=1')).body.count).toBe(0);
});

test('a muted moderator puts no text before members, and still keeps order', async () => {
  const { community, admin, ann, startThread, report, queue } = await moderationScene();
  const moe = await community.staff('Moe', ['moderate', 'push', 'bans', 'support']);
  const { id, threadId } = await startThread('Hello', 'There');
  await report('post', id);
  await ann.put('/me/erasure-request');
  const [[{ id: reportId }], [request]] = [
    await queue(),
    (await admin.get('/admin/feedback')).body.items,
  ];
  const push = { target: 'user', targetUserId: ann.id, title: 'Hear', body: 'me' };
  await moe.post('/admin/pushes', { ...push, clientKey: 'before' });
  await admin.post('/admin/users/id-Moe/mutes', keyed(MUTE));

  const publishing = [
    await moe.patch('/chat/public', { notice: 'Hear me' }),
    await moe.patch(`/forum/threads/${threadId}`, { title: 'Hear me' }),
    await moe.post('/admin/pushes', keyed(push)),
    await moe.post('/admin/users/id-Ann/mutes', keyed(MUTE)),
    await moe.post('/admin/users/id-Ann/bans', keyed(MUTE)),
    await moe.post(`/admin/reports/${reportId}/close`, keyed({ mute: MUTE })),
    await moe.post(`/admin/feedback/${request.id}/decline`, { reason: 'Hear me' }),
  ];
  expect(publishing.map(({ body }) => body.error)).toEqual(publishing.map(() => 'muted'));
  const allowed = [
    await moe.patch('/chat/public', { slowModeSeconds: 5, notice: null }),
    await moe.patch(`/forum/threads/${threadId}`, { locked: true }),
    await moe.post(`/admin/reports/${reportId}/close`, keyed({ hide: true })),
    await moe.post('/admin/pushes', { ...push, clientKey: 'before' }),
  ];
  expect(allowed.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

test('a moderator restores their own words only if they hid them themselves', async () => {
  const { community, admin, troll, sockets, say, startThread } = await moderationScene();
  const [post, message] = [await startThread('Hello', 'There'), await say('Rude')];
  await community.staff('Troll', ['moderate']);
  const setHidden = async (member, socket, hidden) => [
    (await socket.ask(hidden ? 'message.block' : 'message.unblock', { id: message.id })).error,
    (await member.put(`/forum/posts/${post.id}/hidden`, { hidden })).body.error,
    (await member.put(`/admin/posts/${post.id}/hidden`, { hidden })).body.error,
    (await member.patch(`/forum/threads/${post.threadId}`, { hidden })).body.error,
  ];

  await setHidden(troll, sockets.troll, true);
  expect(await setHidden(troll, sockets.troll, false)).toEqual(Array(4).fill(undefined));
  await setHidden(admin, sockets.admin, true);
  expect(await setHidden(troll, sockets.troll, false)).toEqual(Array(4).fill('forbidden'));
});
