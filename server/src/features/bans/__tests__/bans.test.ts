import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { DAY, HOUR, toIso } from '../../../core/clock';
import { hashPassword } from '../../../links/passwords/hash';
import { PASSWORD } from '../../../testing/community';
import { testCommunity } from '../../../testing/test-community';
import { addLocalAccount } from '../../accounts/local';

const ban = (by: any, id: string, minutes: number | null = 60, clientKey: string = randomUUID()) =>
  by.post(`/admin/users/${encodeURIComponent(id)}/bans`, { minutes, reason: 'Spam', clientKey });

async function scene() {
  const community = await testCommunity();
  const moe = await community.staff('moe', ['bans']);
  return { community, moe, ann: await community.member('ann') };
}

test('a timed ban ends open sockets, survives a sync, shows in search, and runs out', async () => {
  const { community, moe, ann } = await scene();
  const root = await community.admin('root');
  const socket = await ann.connect();
  const { body } = await ban(moe, ann.id);
  const refusal = { error: 'banned', banReason: 'Spam', banUntil: body.until };
  await expect.poll(() => socket.heard('session.ended')).toMatchObject([refusal]);

  await community.account('ann', { rank: 'Synced again' });
  const credentials = { username: 'ann', password: PASSWORD };
  expect((await community.guest.post('/session', credentials)).body).toMatchObject(refusal);
  const found = (await root.get('/admin/users?filter=banned')).body.items;
  expect(found).toMatchObject([{ id: ann.id, banned: true, banReason: 'Spam' }]);
  expect((await moe.get('/admin/bans')).body.items).toMatchObject([{ member: { name: 'ann' } }]);

  community.clock.advance(HOUR + 1000);
  expect((await community.guest.post('/session', credentials)).status).toBe(200);
  expect((await moe.get('/admin/bans')).body.items).toEqual([]);
});

test('it adds to the website’s ban: the later end shows, and lifting leaves the website’s', async () => {
  const { community, moe, ann } = await scene();
  const banUntil = toIso(community.clock.now() + DAY);
  await community.account('ann', { banned: true, banReason: 'Cheating', banUntil });
  const { body } = await ban(moe, ann.id, null);
  expect((await ann.get('/me')).body).toMatchObject({ banReason: 'Spam', banUntil: null });
  await moe.post(`/admin/bans/${body.id}/lift`);
  expect((await ann.get('/me')).body).toMatchObject({ banReason: 'Cheating', banUntil });
});

test('a local account is banned and let back, and a repeat of either is audited once', async () => {
  const { community, moe } = await scene();
  const password = await hashPassword(PASSWORD);
  const id = await addLocalAccount(community.services, 'lou', { password });
  const lou = await community.signIn('lou');
  const first = await ban(moe, id, null, 'key');
  expect((await ban(moe, id, null, 'key')).body).toEqual(first.body);
  expect((await lou.get('/me')).body.error).toBe('banned');

  for (let times = 0; times < 2; times++) await moe.post(`/admin/bans/${first.body.id}/lift`);
  expect((await lou.get('/me')).status).toBe(200);
  const root = await community.admin('root');
  expect((await root.get('/admin/audit?topic=bans')).body.items).toMatchObject([
    { action: 'ban.lift', actor: { name: 'moe' }, target: { name: 'lou' } },
    { action: 'ban.apply', detail: 'For good' },
  ]);
});

test('a second ban never shortens the first, and lifting an old one leaves the new', async () => {
  const { community, moe, ann } = await scene();
  const old = (await ban(moe, ann.id)).body;
  community.clock.advance(2 * HOUR);
  await ban(moe, ann.id, null);
  expect((await ban(moe, ann.id)).status).toBe(409);
  await moe.post(`/admin/bans/${old.id}/lift`);
  expect((await ann.get('/me')).body).toMatchObject({ error: 'banned', banUntil: null });
});

test('staff neither ban nor unban themselves or a holder of a permission that they lack', async () => {
  const { community, moe } = await scene();
  const [root, hal] = [await community.admin('root'), await community.staff('hal', ['push'])];
  expect((await ban(moe, moe.id)).status).toBe(400);
  expect((await ban(moe, 'nobody')).status).toBe(404);
  for (const { id } of [root, hal]) {
    expect((await ban(moe, id)).status).toBe(403);
    expect((await moe.get(`/admin/users/${id}/bans`)).body.canBan).toBe(false);
  }
  const { body } = await ban(root, hal.id);
  expect((await moe.post(`/admin/bans/${body.id}/lift`)).status).toBe(403);
  expect((await moe.get('/admin/bans')).body.items).toMatchObject([{ canLift: false }]);
});

test('erasure removes the bans and their reasons', async () => {
  const { community, moe, ann } = await scene();
  await ban(moe, ann.id, null);
  await community.ingest.delete(`/accounts/${ann.id}`);
  expect((await moe.get(`/admin/users/${ann.id}/bans`)).body).toMatchObject({
    items: [],
    canBan: false,
  });
  const users = await community.services.store.db.selectFrom('users').selectAll().execute();
  expect(JSON.stringify(users)).not.toContain('Spam');
});
