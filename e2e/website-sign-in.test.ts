import { once } from 'node:events';
import { createServer } from 'node:net';

import { TOTP } from 'otpauth';
import { describe, expect, it, onTestFinished } from 'vitest';

import { DAY, HOUR, MINUTE } from '../server/src/core/clock';
import { acceptPurge } from '../server/src/features/website/halt';
import { SIGN_IN_CONNECTIONS } from '../server/src/links/website/sql-sign-in';
import { withMariaDb } from './support/linked-community';
import { MYBB, PHPBB, SAMP, SITE_PASSWORD, SMF } from './support/site-tables';

const { linkedCommunity } = withMariaDb();
const SECRET = 'JBSWY3DPEHPK3PXP';
const codeAt = (timestamp) => new TOTP({ secret: SECRET }).generate({ timestamp });

describe('a second factor', () => {
  const withSecret = `${SMF}; UPDATE smf_members SET tfa_secret = '${SECRET}' WHERE id_member = 2`;

  it('is asked for after the right password, and each code works once', async () => {
    const { community, attempt } = await linkedCommunity(withSecret, { preset: 'smf' });
    community.clock.freeze();
    const now = community.clock.now();
    const error = async (code, password = SITE_PASSWORD) =>
      (await attempt('Bob', password, code)).error;
    expect(await error(undefined)).toBe('code_required');
    expect(await error(codeAt(now), 'wrong')).toBe('bad_credentials');
    for (const code of [codeAt(now - 2 * MINUTE), '12345', 'abcdef', '１２３４５６']) {
      expect(await error(code)).toBe('bad_code');
    }
    const twice = await Promise.all([error(codeAt(now)), error(` ${codeAt(now)} `)]);
    expect(twice.sort()).toEqual(['bad_code', undefined]);
    expect(await error(codeAt(now - 30_000))).toBeUndefined();
    expect((await attempt('Ann')).user.id).toBe('1');
  });

  it.each([
    ['switched off', "UPDATE smf_settings SET value = '0' WHERE variable = 'tfa_mode'", undefined],
    ['unknown to SMF 2.0', 'ALTER TABLE smf_members DROP tfa_secret', undefined],
    ['unreadable', "UPDATE smf_members SET tfa_secret = 'not-base-32!'", 'forbidden'],
    [
      'demanded of a group and not set up',
      `UPDATE smf_settings SET value = '2' WHERE variable = 'tfa_mode';
      UPDATE smf_membergroups SET tfa_required = 1;
      UPDATE smf_members SET tfa_secret = '', additional_groups = '8'`,
      'forbidden',
    ],
  ])('that is %s gets the same answer as on the website', async (_, change, error) => {
    const { attempt } = await linkedCommunity(`${withSecret}; ${change}`, { preset: 'smf' });
    expect((await attempt('Bob')).error).toBe(error);
  });

  it.each([
    [
      'phpbb',
      `${PHPBB}; CREATE TABLE phpbb_tfa_otp_reg SELECT 2 user_id, '${SECRET}' secret`,
      'code_required',
    ],
    ['phpbb', `${PHPBB}; CREATE TABLE phpbb_tfa_registration SELECT 2 user_id`, 'forbidden'],
    ['mybb', `${MYBB}; CREATE TABLE mybb_my2fa_user_methods SELECT 2 uid, '' data`, 'forbidden'],
  ])("of %s's add-ons is not passed by", async (preset, tables, error) => {
    const { attempt } = await linkedCommunity(tables, { preset });
    expect((await attempt('Bob')).error).toBe(error);
    expect((await attempt('Ann')).user.id).toBe('1');
  });

  it("comes from the owner's own query", async () => {
    const queries = { secondFactors: `SELECT 2 AS account_id, '${SECRET}' AS totp_secret` };
    const { attempt } = await linkedCommunity(SAMP, { preset: 'samp', queries });
    expect((await attempt('Bob')).error).toBe('code_required');
    expect((await attempt('Bob', SITE_PASSWORD, codeAt(Date.now()))).user.id).toBe('2');
  });
});

describe('an id that the website gives to a newcomer', () => {
  const registeredNow = (community) => `FROM_UNIXTIME(${Math.floor(community.clock.now() / 1000)})`;

  it('starts empty, even when the newcomer signs in before any sync', async () => {
    const { community, site, signIn } = await linkedCommunity(SAMP, { preset: 'samp' });
    const [ann, bob] = [await signIn('Ann'), await signIn('Bob')];
    await ann.post('/messages', { to: 'Bob', text: 'A secret', clientKey: 'k' });
    community.clock.advance(HOUR);
    await site.run(
      `UPDATE accounts SET username = 'Newcomer', registered = ${registeredNow(community)} WHERE id = 2`,
    );

    const newcomer = await signIn('Newcomer');
    expect(newcomer.id).toBe('2');
    expect((await newcomer.get('/conversations')).body.items).toEqual([]);
    expect((await bob.get('/me')).body.error).toBe('unauthorized');
    expect(JSON.stringify((await ann.get('/conversations')).body)).toContain('"Bob"');
  });

  it('halts the sync when many dates move at once, until they are mended or accepted', async () => {
    const linked = await linkedCommunity(SAMP, { preset: 'samp' });
    const { community, site, sync, attempt, health, mirrored } = linked;
    const ann = await linked.signIn('Ann');
    community.clock.advance(DAY);
    const moveDates = `UPDATE accounts SET registered = ${registeredNow(community)} WHERE id > 1`;
    await site.run(moveDates);
    expect((await attempt('Bob')).error).toBe('unavailable');
    expect(await mirrored()).toHaveLength(20);
    expect((await health('accounts')).lastError).toContain('date of 19 accounts');
    expect((await ann.get('/notifications')).body.items).toHaveLength(1);

    await site.run(`UPDATE accounts SET registered = '2024-01-15 14:00:00'`);
    await sync();
    expect((await attempt('Bob')).user.id).toBe('2');
    expect((await health('accounts')).failing).toBe(false);

    await site.run(moveDates);
    await sync();
    await community.services.store.write(acceptPurge);
    await sync();
    expect(await mirrored()).toHaveLength(39);
  });
});

it('leaves no connection waiting behind a table lock', async () => {
  const { site, attempt } = await linkedCommunity(SAMP, { preset: 'samp' });
  const waiting = async () => {
    const [{ count }] = await site.run(
      `SELECT COUNT(*) AS count FROM information_schema.processlist WHERE user = 'reader' AND state LIKE 'Waiting%'`,
    );
    return count;
  };
  await site.run('LOCK TABLES accounts WRITE');
  onTestFinished(async () => void (await site.run('UNLOCK TABLES')));

  let most = 0;
  const watch = setInterval(async () => (most = Math.max(most, await waiting())), 200);
  const answers = await Promise.all(Array.from({ length: 30 }, () => attempt('Bob')));
  clearInterval(watch);
  expect(new Set(answers.map(({ error }) => error))).toEqual(new Set(['unavailable']));
  expect(most).toBeGreaterThan(0);
  // The recheck of open sessions has one connection of its own.
  expect(most).toBeLessThanOrEqual(SIGN_IN_CONNECTIONS + 1);
  await expect.poll(waiting, { timeout: 20_000 }).toBe(0);
});

it("signs in other accounts while the website's database hangs", async () => {
  const { community, site, relink, attempt } = await linkedCommunity(SAMP, { preset: 'samp' });
  await community.account('Local');
  const sockets = [];
  const hanging = createServer((socket) => sockets.push(socket.on('error', () => {})));
  await once(hanging.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    hanging.close();
    for (const socket of sockets) socket.destroy();
  });
  relink({ database: { ...site.settings, port: hanging.address().port } });

  const answers = [];
  const waiting = Array.from({ length: 60 }, async () =>
    answers.push((await attempt('Bob')).error),
  );
  await expect.poll(() => sockets.length).toBeGreaterThanOrEqual(SIGN_IN_CONNECTIONS);
  await community.signIn('Local');
  expect(answers).toEqual([]);
  await Promise.all(waiting);
  expect(new Set(answers)).toEqual(new Set(['unavailable']));
});
