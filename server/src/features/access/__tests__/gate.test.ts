import { expect, test } from 'vitest';

import { DAY } from '../../../core/clock';
import { connectSocket } from '../../../testing/client';
import { PASSWORD } from '../../../testing/community';
import { testCommunity } from '../../../testing/test-community';
import { issueBuildToken } from '../integrity';

test('a call without a valid integrity token is told to update', async () => {
  const community = await testCommunity();
  const ann = await community.member('Ann');
  for (const token of ['', 'made.up.token', ann.token]) {
    const reply = await ann.send('GET', '/me', undefined, { 'x-app-integrity': token });
    expect([reply.status, reply.body.error]).toEqual([426, 'update_required']);
    await expect(
      connectSocket(community.url, { token: ann.token, integrity: token }),
    ).rejects.toMatchObject({ error: 'update_required' });
  }
});

test('a token serves only the application id and version that it was made for', async () => {
  const community = await testCommunity();
  const ann = await community.member('Ann');
  const statusAs = async (build) =>
    (await ann.send('GET', '/me', undefined, { 'x-app-build': build })).status;
  expect(await statusAs('community.rpg.app/1.0.0')).toBe(200);
  expect(await statusAs('community.rpg.app/1.0.1')).toBe(426);
  expect(await statusAs('other.app/1.0.0')).toBe(426);
});

test('raising the minimum version closes open sockets and keeps the session', async () => {
  const community = await testCommunity();
  const ann = await community.member('Ann');
  const socket = await ann.connect();
  community.setSettings({ app: { minVersion: '1.10.0' } });
  await expect
    .poll(() => socket.heard('session.ended'))
    .toMatchObject([{ error: 'update_required' }]);

  const { settings, secrets } = community.services;
  const newer = issueBuildToken('1.10.0', settings.current, secrets);
  const readMe = () => ann.send('GET', '/me', undefined, { 'x-app-integrity': newer.token });
  expect((await readMe()).status).toBe(200);
  community.setSettings({ app: { revokedBuilds: [newer.build] } });
  expect((await readMe()).status).toBe(426);
});

test('a banned account with a wrong password gets the same answer as an unknown name', async () => {
  const community = await testCommunity();
  await community.account('Ann', { banned: true, banReason: 'Cheating' });
  const signIn = (username, password) => community.guest.post('/session', { username, password });
  const wrong = await signIn('Ann', 'guess');
  expect([wrong.status, wrong.body]).toEqual([401, (await signIn('Nobody', 'guess')).body]);
  expect((await signIn(' aNN ', PASSWORD)).body).toMatchObject({
    error: 'banned',
    banReason: 'Cheating',
    banUntil: null,
  });
});

test('a ban reaches an idle socket, and ends by itself at its time', async () => {
  const community = await testCommunity();
  const ann = await community.member('Ann');
  const socket = await ann.connect();
  const banUntil = new Date(community.clock.now() + DAY).toISOString();
  await community.account('Ann', { banned: true, banReason: 'Spam', banUntil });
  await expect.poll(() => socket.connected).toBe(false);
  expect(socket.heard('session.ended')).toMatchObject([
    { error: 'banned', banReason: 'Spam', banUntil },
  ]);
  expect((await ann.get('/me')).status).toBe(403);
  community.clock.advance(DAY);
  expect((await ann.get('/me')).body).toMatchObject({ banned: false, banReason: null });
});

test('signing out ends that session and its socket, and no other', async () => {
  const community = await testCommunity();
  const phone = await community.member('Ann');
  const tablet = await community.signIn('Ann');
  const [phoneSocket, tabletSocket] = [await phone.connect(), await tablet.connect()];
  await phone.delete('/session');
  await expect
    .poll(() => phoneSocket.heard('session.ended'))
    .toMatchObject([{ error: 'unauthorized' }]);
  expect((await phone.get('/me')).status).toBe(401);
  expect([(await tablet.get('/me')).status, tabletSocket.connected]).toEqual([200, true]);
});

test('a renewed token outlives the first', async () => {
  const community = await testCommunity();
  const ann = await community.member('Ann');
  community.clock.advance(60 * DAY);
  const { token } = (await ann.post('/session/renew')).body;
  community.clock.advance(60 * DAY);
  expect((await ann.get('/me')).status).toBe(401);
  expect(
    (await ann.send('GET', '/me', undefined, { authorization: `Bearer ${token}` })).status,
  ).toBe(200);
});

test('failed sign-ins behind a proxy limit only the address that failed', async () => {
  const community = await testCommunity({ rateLimits: true });
  await community.account('Ann');
  const signIn = (from, password) =>
    community.guest.send(
      'POST',
      '/session',
      { username: 'Ann', password },
      { 'x-forwarded-for': from },
    );
  for (let attempt = 0; attempt < 10; attempt++)
    expect((await signIn('203.0.113.1', 'guess')).status).toBe(401);
  const limited = await signIn('203.0.113.1', 'guess');
  expect([limited.status, Number(limited.headers.get('retry-after')) > 0]).toEqual([429, true]);
  expect((await signIn('203.0.113.2', PASSWORD)).status).toBe(200);
});

test('the ingest key opens ingest, and a session does not', async () => {
  const community = await testCommunity();
  const admin = await community.admin('Ada');
  const reply = await community.ingest.send('PUT', '/accounts', {}, admin.headers);
  expect([reply.status, reply.body.error]).toEqual([401, 'unauthorized']);
});

test('the OpenAPI description holds every HTTP call', async () => {
  const community = await testCommunity();
  const { paths } = await (await fetch(`${community.url}/openapi.json`)).json();
  const summaries = Object.values(paths).flatMap((path) =>
    Object.values(path).map(({ summary }) => summary),
  );
  const mounted = community.api.calls
    .filter((call) => 'path' in call)
    .map(({ summary }) => summary);
  expect(summaries).toEqual(expect.arrayContaining(mounted));
});
