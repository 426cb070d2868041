import dns from 'node:dns/promises';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, it, onTestFinished, vi } from 'vitest';

import { websiteSettings } from '../../../core/settings/website';
import { accountSourceOf } from '../choose-source';

const hookAt = (url, more = {}) => ({ hook: { url, secret: 'a-secret-of-the-hook', ...more } });
const databaseAt = (host, more = {}) => ({
  preset: 'samp',
  database: { host, user: 'reader', name: 'site', ...more },
});
const problemOf = (website) => websiteSettings.safeParse(website).error?.issues[0].message;

it.each([
  hookAt('http://203.0.113.5/hook'),
  hookAt('HTTP://0xcb.0.113.5/hook'),
  hookAt('http://[2001:db8::1]/hook'),
  databaseAt('203.0.113.5'),
  databaseAt('::ffff:203.0.113.5'),
  { characters: { preset: 'samp', database: databaseAt('203.0.113.5').database } },
])('refuses a written public address without encryption: %j', (website) => {
  expect(problemOf(website)).toContain('tunnel: true');
});

it.each([
  hookAt('https://203.0.113.5/hook'),
  hookAt('http://203.0.113.5/hook', { tunnel: true }),
  hookAt('http://[::1]/hook'),
  databaseAt('203.0.113.5', { tls: true }),
  databaseAt('203.0.113.5', { tunnel: 'yes' }),
  databaseAt('192.168.1.2'),
  databaseAt('100.64.0.7'),
])('takes one that is encrypted, private or in a tunnel: %j', (website) => {
  expect(problemOf(website)).toBeUndefined();
});

it('does not connect to a name that leads to a public address, unless a tunnel protects it', async () => {
  // Only the guard is told so: a connection to localhost still stays on this machine.
  const lookup = vi
    .spyOn(dns, 'lookup')
    .mockResolvedValue([{ address: '10.0.0.1' }, { address: '203.0.113.5' }]);
  onTestFinished(() => lookup.mockRestore());
  let connections = 0;
  const server = createServer((_, response) => response.end('{"account":null}'));
  server.on('connection', () => connections++);
  await once(server.listen(0, 'localhost'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address();
  const signIn = (website) =>
    accountSourceOf(websiteSettings.parse(website)).checkSignIn(
      { username: 'a', password: 'b' },
      [],
      {
        now: 0,
        signal: new AbortController().signal,
      },
    );

  await expect(signIn(hookAt(`http://localhost:${port}`))).rejects.toThrow('public address');
  await expect(signIn(databaseAt('localhost', { port }))).rejects.toThrow('public address');
  expect(connections).toBe(0);
  expect(await signIn(hookAt(`http://localhost:${port}`, { tunnel: true }))).toEqual({
    refusal: 'bad_credentials',
  });
});
