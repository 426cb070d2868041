import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, it, onTestFinished } from 'vitest';

import { readLinkHealth } from '../../../core/link-health';
import { testCommunity } from '../../../testing/test-community';

const SECRET = 'a-secret-of-the-hook';

/** A website with one member, answering as docs/connect.md says unless `fault` takes over. */
async function hookedCommunity(timeoutSec = 10) {
  const site = {
    account: { id: 7, username: 'Ann', role: 'admin', banned: false, passwordStamp: 'first' },
    gone: [],
    fault: null,
    code: undefined,
    groups: undefined,
  };
  const server = createServer(async (request, response) => {
    const { action, username, password, code } = await json(request);
    if (site.fault) return site.fault(response);
    if (request.headers['x-hook-secret'] !== SECRET) return response.writeHead(403).end();
    const right = username === 'Ann' && password === 'right';
    if (right && code !== site.code) {
      return response.end(
        JSON.stringify({ account: null, refusal: code ? 'bad_code' : 'code_required' }),
      );
    }
    const answer =
      action === 'recheck'
        ? { accounts: site.gone.length ? [] : [site.account], gone: site.gone, groups: site.groups }
        : { account: right ? site.account : null };
    response.end(JSON.stringify(answer));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const hook = { url: `http://127.0.0.1:${server.address().port}`, secret: SECRET, timeoutSec };
  const community = await testCommunity({
    settings: { website: { hook }, groups: { 4: { permissions: ['push'] } } },
  });
  return {
    site,
    community,
    recheck: () => community.services.jobs.run('website recheck'),
    attempt: async (password, code?) =>
      (await community.guest.post('/session', { username: ' Ann ', password, code })).body,
  };
}

it('signs in whom the hook accepts, and shows a ban only then', async () => {
  const { site, attempt } = await hookedCommunity();
  expect((await attempt('right')).user).toMatchObject({ id: '7', role: 'admin' });
  Object.assign(site.account, { banned: true, banReason: 'Spam' });
  expect((await attempt('wrong')).error).toBe('bad_credentials');
  expect(await attempt('right')).toMatchObject({ error: 'banned', banReason: 'Spam' });
});

it.each([
  ['a ban', (site) => (site.account.banned = true), 'banned'],
  ['a new password', (site) => (site.account.passwordStamp = 'second'), 'unauthorized'],
  ['a deletion', (site) => site.gone.push(7), 'unauthorized'],
  [
    "a deletion in PHP's filtered list",
    (site) => (site.fault = (response) => response.end('{"accounts":[],"gone":{"3":"7"}}')),
    'unauthorized',
  ],
])('brings %s to an idle socket', async (_, change, error) => {
  const { site, community, recheck } = await hookedCommunity();
  const socket = await (await community.signIn('Ann', 'right')).connect();
  change(site);
  await recheck();
  await expect
    .poll(() => socket.heard('session.ended'), { timeout: 10_000 })
    .toMatchObject([{ error }]);
});

it.each([
  ['status 500', (response) => response.writeHead(500).end(), 'status 500'],
  ['a refused secret', (response) => response.writeHead(401).end(), 'website.hook.secret'],
  ['a redirect', (response) => response.writeHead(307, { location: '/' }).end(), 'redirect'],
  ['a web page', (response) => response.end('<html>'), 'not JSON'],
  ['a huge answer', (response) => response.end(`[${'0,'.repeat(6000)}0]`), 'too large'],
  ['another shape', (response) => response.end('{"ok":true}'), 'answer is wrong'],
])('reads %s as an outage, which signs nobody out', async (_, fault, problem) => {
  const { site, community, recheck, attempt } = await hookedCommunity();
  const ann = await community.signIn('Ann', 'right');
  site.fault = fault;
  await recheck();
  expect((await attempt('right')).error).toBe('unavailable');
  expect((await ann.get('/me')).status).toBe(200);
  const { lastError } = await readLinkHealth(community.services.store.db, 'accounts');
  expect(lastError).toContain(problem);
  expect(JSON.stringify(community.logged)).not.toContain(SECRET);
});

it("applies a ban though another member's account is malformed, and reports that one", async () => {
  const { site, community, recheck } = await hookedCommunity();
  const ann = await community.signIn('Ann', 'right');
  const banned = { ...site.account, banned: true };
  const accounts = [{ ...banned, id: 8, banUntil: '2030-01-31 18:00:00' }, banned];
  site.fault = (response) => response.end(JSON.stringify({ accounts }));
  await recheck();
  expect((await ann.get('/me')).body.error).toBe('banned');
  expect(await readLinkHealth(community.services.store.db, 'accounts')).toMatchObject({
    failing: true,
    lastError: expect.stringContaining('banUntil'),
  });
});

it('asks for a code when the hook does, and takes each one once', async () => {
  const { site, attempt } = await hookedCommunity();
  site.code = '123456';
  expect((await attempt('right')).error).toBe('code_required');
  expect((await attempt('right', '654321')).error).toBe('bad_code');
  expect((await attempt('right', '123 456')).user.id).toBe('7');
  expect((await attempt('right', '123456')).error).toBe('bad_code');
});

it('takes groups, restrictions and a display name from the hook', async () => {
  const { site, community, recheck } = await hookedCommunity();
  const ann = await community.signIn('Ann', 'right');
  site.groups = [{ id: 4, title: 'Heralds', colour: 'teal' }];
  Object.assign(site.account, {
    role: 'player',
    displayName: 'Annie',
    groups: [4],
    restrictions: ['post'],
  });
  await recheck();
  expect((await ann.get('/me')).body).toMatchObject({
    username: 'Annie',
    permissions: ['push'],
    groups: [{ id: '4', title: 'Heralds', colour: '#008080' }],
    restrictions: ['post'],
  });
});

it('gives up on a hook that never answers', async () => {
  const { site, attempt } = await hookedCommunity(0.2);
  site.fault = () => {};
  expect((await attempt('right')).error).toBe('unavailable');
});
