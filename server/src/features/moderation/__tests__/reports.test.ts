import { expect, test } from 'vitest';

import { eraseModeration } from '../actions';
import { keyed, moderationScene } from './scene';

test('reports about one subject share one card, of which only admins hear', async () => {
  const { community, admin, sockets, say, report, queue } = await moderationScene();
  const spam = await say('Cheap gold');
  await report('chat', spam.id);
  await report('chat', spam.id);
  await report('chat', spam.id, await community.member('Bea'), { reason: 'other', note: 'A scam' });
  await report('member', 'id-Troll');

  expect(await queue()).toMatchObject([
    { subject: { kind: 'member' }, content: null },
    {
      author: { name: 'Troll' },
      reporterCount: 2,
      reports: [{ by: { name: 'Ann' }, text: 'Cheap gold' }, { note: 'A scam' }],
    },
  ]);
  expect((await admin.get('/admin/reports/count')).body).toEqual({ open: 2 });
  await expect.poll(() => sockets.admin.heard('moderation.changed')).toHaveLength(3);
  expect(sockets.troll.heard('moderation.changed')).toEqual([]);
});

test('a report keeps the text as it was, whatever its author does next', async () => {
  const { troll, startThread, report, queue } = await moderationScene();
  const post = await startThread('Free money', 'Send me your password');
  await report('post', post.id);
  await troll.patch(`/forum/posts/${post.id}`, { body: 'Hello everyone' });
  expect(await queue()).toMatchObject([
    {
      reports: [{ text: 'Free money\n\nSend me your password' }],
      content: { text: 'Hello everyone' },
    },
  ]);
});

test('only its recipient can report a private message, and admins read only that one', async () => {
  const { admin, troll, report, queue } = await moderationScene();
  await troll.post('/messages', keyed({ to: 'Ann', text: 'Between us' }));
  const threat = (await troll.post('/messages', keyed({ to: 'Ann', text: 'Pay or else' }))).body;
  expect((await report('pm', threat.id, admin)).status).toBe(404);
  expect((await report('pm', threat.id, troll)).status).toBe(404);
  await report('pm', threat.id);

  const shown = JSON.stringify(await queue());
  expect(shown).toContain('Pay or else');
  expect(shown).not.toContain('Between us');
  expect((await admin.get(`/conversations/${threat.conversationId}/messages`)).status).toBe(404);
});

test('nobody reports themselves, the admin chatbox or what does not exist', async () => {
  const { sockets, say, report, queue } = await moderationScene();
  const secret = await say('Among admins', sockets.admin, 'admin');
  const statuses = [
    await report('member', 'id-Ann'),
    await report('chat', secret.id),
    await report('post', '999'),
    await report('chat', 'abc'),
    await report('member', 'nobody'),
  ];
  expect(statuses.map(({ status }) => status)).toEqual([400, 404, 404, 400, 404]);
  expect(await queue()).toEqual([]);
});

test('a muted member can still report, within the rate limit', async () => {
  const { admin, report } = await moderationScene({ rateLimits: true });
  await admin.post('/admin/users/id-Ann/mutes', keyed({ minutes: 5, reason: 'Calm down' }));
  for (let sent = 0; sent < 30; sent++)
    expect((await report('member', 'id-Troll')).status).toBe(200);
  expect((await report('member', 'id-Troll')).body.error).toBe('rate_limited');
});

test('one resolution hides, removes in bulk, mutes and closes, and its retry changes nothing', async () => {
  const { admin, troll, say, report, queue, chat, audit } = await moderationScene();
  await say('Gold');
  await report('chat', (await say('More gold')).id);
  const [{ id }] = await queue();
  const { order } = (await admin.get('/admin/users/id-Troll/bulk-removal?kind=chat&hours=1')).body;
  const resolution = keyed({
    hide: true,
    bulkRemoval: order,
    mute: { minutes: 60, reason: 'Spam' },
  });

  const first = await admin.post(`/admin/reports/${id}/close`, resolution);
  const entries = await audit();
  expect(first.body.closed).toMatchObject({
    by: { name: 'Ada' },
    bulkRemoval: { count: 1 },
    mute: { inForce: true },
  });
  expect((await admin.post(`/admin/reports/${id}/close`, resolution)).body).toEqual(first.body);
  expect(await audit()).toEqual(entries);
  expect(await chat()).toEqual(['', '']);
  expect((await troll.get('/me')).body.mute.reason).toBe('Spam');
  expect([await queue(), await queue('status=closed')]).toEqual([[], [first.body]]);
});

test('a resolution of which a part is refused leaves everything as it was', async () => {
  const { community, admin, say, report, queue, chat } = await moderationScene();
  await report('chat', (await say('Gold')).id);
  await community.account('Troll', { role: 'admin' });
  const [{ id }] = await queue();
  const resolution = keyed({ hide: true, mute: { minutes: 60, reason: 'Spam' } });
  expect((await admin.post(`/admin/reports/${id}/close`, resolution)).status).toBe(400);
  expect(await chat()).toEqual(['Gold']);
  expect(await queue()).toHaveLength(1);
});

test('of two admins closing one report the second is told, and a later report opens a new one', async () => {
  const { community, admin, report, queue } = await moderationScene();
  const other = await community.admin('Max');
  await report('member', 'id-Troll');
  const [{ id }] = await queue();
  await admin.post(`/admin/reports/${id}/close`, keyed({}));
  expect((await other.post(`/admin/reports/${id}/close`, keyed({}))).body).toMatchObject({
    error: 'conflict',
    code: 'report.alreadyClosed',
    message: 'Ada has already closed this report.',
  });
  await report('member', 'id-Troll');
  expect((await admin.get('/admin/users/id-Troll/moderation')).body.reports).toEqual({
    open: 1,
    closed: 1,
  });
});

test('open reports page by arrival and closed ones by closing', async () => {
  const { admin, say, report } = await moderationScene();
  async function everyId(status) {
    const first = (await admin.get(`/admin/reports?status=${status}`)).body;
    const second = (await admin.get(`/admin/reports?status=${status}&before=${first.next}`)).body;
    return [...first.items, ...second.items].map(({ id }) => Number(id));
  }
  for (let sent = 0; sent < 23; sent++) await report('chat', (await say(`Gold ${sent}`)).id);
  const newestFirst = await everyId('open');
  expect(newestFirst).toEqual(Array.from({ length: 23 }, (_, index) => 23 - index));
  for (const id of newestFirst) await admin.post(`/admin/reports/${id}/close`, keyed({}));
  expect(await everyId('closed')).toEqual(newestFirst.toReversed());
});

test("erasure takes the reports by and about a member, and leaves other members' reports", async () => {
  const { community, admin, troll, report, queue } = await moderationScene();
  const message = (await troll.post('/messages', keyed({ to: 'Ann', text: 'Private' }))).body;
  await report('pm', message.id);
  await report('member', 'id-Ann', troll);
  await report('member', 'id-Troll');
  await report('member', 'id-Troll', admin);
  await community.services.store.write((tx) => eraseModeration(tx, 'id-Ann'));
  expect(await queue()).toMatchObject([
    { subject: { id: 'id-Troll' }, reports: [{ by: { name: 'Ada' } }] },
  ]);
});

test('a closed report is reopened with what was filed since, and can be closed again', async () => {
  const { community, admin, report, queue, audit } = await moderationScene();
  await report('member', 'id-Troll');
  const [{ id }] = await queue();
  await admin.post(`/admin/reports/${id}/close`, keyed({}));
  await report('member', 'id-Troll', await community.member('Bea'));
  await admin.post(`/admin/reports/${id}/reopen`, {});
  await admin.post(`/admin/reports/${id}/reopen`, {});

  expect(await queue()).toMatchObject([{ id, reporterCount: 2, closed: null }]);
  expect((await audit('topic=reports')).map(({ action }) => action)).toEqual([
    'report.reopen',
    'report.dismiss',
  ]);
  await admin.post(`/admin/reports/${id}/close`, keyed({}));
  expect(await queue()).toEqual([]);
});

test('each reporter is told once that the report was dealt with, until it is reopened', async () => {
  const { admin, ann, troll, say, report, queue } = await moderationScene();
  const inbox = async (member) => (await member.get('/notifications')).body.items;
  const spam = await say('Gold');
  await report('chat', spam.id);
  await report('chat', spam.id, ann, { reason: 'cheating' });
  const [{ id }] = await queue();
  await admin.post(`/admin/reports/${id}/close`, keyed({ hide: true }));
  expect(await inbox(ann)).toMatchObject([
    { kind: 'report', body: 'The staff acted on your report about Troll. Thank you.' },
  ]);
  expect(await inbox(troll)).toEqual([]);
  await admin.post(`/admin/reports/${id}/reopen`, {});
  expect(await inbox(ann)).toEqual([]);
});

test("undoing a resolution's bulk removal leaves the reported line blocked", async () => {
  const { admin, say, report, queue, chat } = await moderationScene();
  await report('chat', (await say('Insult')).id);
  await say('Harmless');
  const [{ id }] = await queue();
  const { order } = (await admin.get('/admin/users/id-Troll/bulk-removal?kind=chat&hours=1')).body;
  const { closed } = (
    await admin.post(`/admin/reports/${id}/close`, keyed({ hide: true, bulkRemoval: order }))
  ).body;
  await admin.post(`/admin/bulk-removals/${closed.bulkRemoval.id}/revoke`, {});
  expect(await chat()).toEqual(['', 'Harmless']);
});
