import { expect, it } from 'vitest';

import { testCommunity } from '../../../testing/test-community';

const BUG = { type: 'bug', subject: 'Stuck', text: 'I am stuck in a wall.', clientKey: 'k' };

async function setUp() {
  const community = await testCommunity();
  return { community, ann: await community.member('ann'), mod: await community.admin('mod') };
}

it('brings feedback to the admins once, however often it is retried', async () => {
  const { ann, mod } = await setUp();
  const first = await ann.post('/feedback', { ...BUG, deviceInfo: 'Pixel 8' });
  const retry = await ann.post('/feedback', { ...BUG, deviceInfo: 'Pixel 8' });
  expect(retry.body).toEqual(first.body);
  expect((await mod.get('/admin/feedback')).body.items).toEqual([
    {
      ...first.body,
      userId: ann.id,
      username: 'ann',
      deviceInfo: 'Pixel 8',
      handled: null,
      declineReason: null,
    },
  ]);
});

it('holds the limits of the form', async () => {
  const { ann } = await setUp();
  const statusOf = async (change: object) =>
    (await ann.post('/feedback', { ...BUG, ...change, clientKey: crypto.randomUUID() })).status;
  for (const change of [
    { type: 'erasure' },
    { subject: ' ' },
    { subject: 'x'.repeat(101) },
    { text: 'x'.repeat(9) },
    { text: 'x'.repeat(2001) },
    { deviceInfo: 'x'.repeat(1001) },
  ]) {
    expect(await statusOf(change)).toBe(400);
  }
  expect(await statusOf({ text: 'x'.repeat(10) })).toBe(200);
  expect(await statusOf({ subject: '🚗'.repeat(100), text: '🚗'.repeat(2000) })).toBe(200);
});

it('moves feedback between open and handled, and logs each move once', async () => {
  const { community, ann, mod } = await setUp();
  const path = `/admin/feedback/${(await ann.post('/feedback', BUG)).body.id}`;
  const status = async (name: string) =>
    (await mod.get(`/admin/feedback?status=${name}`)).body.items;

  expect((await ann.patch(path, { handled: true })).status).toBe(403);
  await mod.patch(path, { handled: true });
  await mod.patch(path, { handled: true });
  expect(await status('open')).toEqual([]);
  expect(await status('handled')).toMatchObject([{ handled: { byName: 'mod' } }]);

  await mod.patch(path, { handled: false });
  expect(await status('open')).toMatchObject([{ handled: null }]);
  const log = community.services.store.db.selectFrom('auditEntries').select('action').orderBy('id');
  expect(await log.execute()).toEqual([
    { action: 'feedback.handle' },
    { action: 'feedback.reopen' },
  ]);
  expect((await mod.patch('/admin/feedback/999', { handled: true })).status).toBe(404);
});

it('pages the inbox, newest first', async () => {
  const { ann, mod } = await setUp();
  const subjects = Array.from({ length: 23 }, (_, index) => `Idea ${index}`);
  for (const subject of subjects)
    await ann.post('/feedback', { ...BUG, subject, clientKey: subject });
  const first = (await mod.get('/admin/feedback')).body;
  const second = (await mod.get(`/admin/feedback?before=${first.next}`)).body;
  expect([...first.items, ...second.items].map((item) => item.subject)).toEqual(subjects.reverse());
  expect(second.next).toBeNull();
});
