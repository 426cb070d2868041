import { describe, expect, it } from 'vitest';

import { acceptPurge } from '../server/src/features/website/halt';
import { withDatabase } from '../server/src/links/website/mysql';
import { withMariaDb } from './support/linked-community';
import { SAMP } from './support/site-tables';

const { linkedCommunity, database } = withMariaDb();
const linked = () => linkedCommunity(SAMP, { preset: 'samp', characters: { preset: 'samp' } });
const active = (users) => users.filter(({ state }) => state === 'active');

describe('a change made in the database', () => {
  it('ends an idle socket by itself when it is a ban', async () => {
    const { signIn, site } = await linked();
    const socket = await (await signIn('Bob')).connect();
    await site.run(`INSERT INTO bans VALUES (2, 'Cheating', '2099-01-01 02:00:00')`);
    await expect
      .poll(() => socket.heard('session.ended'), { timeout: 60_000 })
      .toMatchObject([
        { error: 'banned', banReason: 'Cheating', banUntil: '2099-01-01T00:00:00.000Z' },
      ]);
  });

  it('demotes an admin, and ends the sessions of a changed password', async () => {
    const { signIn, site, recheck, attempt, mirrored } = await linked();
    const [ann, bob] = [await signIn('Ann'), await signIn('Bob')];
    expect((await ann.get('/admin/movers')).status).toBe(200);
    await site.run(`UPDATE accounts SET admin_level = 0;
      UPDATE accounts SET password = SHA2('new', 256) WHERE id = 2`);
    await recheck();
    expect((await ann.get('/admin/movers')).body.error).toBe('forbidden');
    expect((await bob.get('/me')).body.error).toBe('unauthorized');
    expect((await attempt('Bob', 'new')).user.id).toBe('2');
    const [{ password }] = await site.run('SELECT password FROM accounts WHERE id = 2');
    expect(JSON.stringify(await mirrored())).not.toContain(password);
  });

  it('bans by id when the name has become unusable', async () => {
    const { signIn, site, sync, health } = await linked();
    const bob = await signIn('Bob');
    await site.run(`UPDATE accounts SET username = '', banned = 1 WHERE id = 2`);
    await sync();
    expect((await bob.get('/me')).body.error).toBe('banned');
    expect((await health('accounts')).lastError).toContain('1 of 20 rows were skipped');
  });

  it('deactivates a deleted account, and brings back one that returns', async () => {
    const { signIn, site, recheck, attempt } = await linked();
    const bob = await signIn('Bob');
    await site.run('DELETE FROM accounts WHERE id = 2');
    await recheck();
    await expect.poll(async () => (await bob.get('/me')).body.error).toBe('unauthorized');
    expect((await attempt('Bob')).error).toBe('bad_credentials');
    await site.run(`INSERT INTO accounts (id, username) VALUES (2, 'Bob')`);
    expect((await attempt('Bob')).user.id).toBe('2');
  });

  it('removes a deleted character, but not one whose row is unreadable', async () => {
    const { community, site, sync } = await linked();
    await site.run(
      'DELETE FROM accounts WHERE id = 3; UPDATE accounts SET cash = NULL WHERE id = 4',
    );
    await sync();
    const removed = community.services.store.db.selectFrom('characters').select('id');
    expect(await removed.where('removedAt', 'is not', null).execute()).toEqual([{ id: '3' }]);
  });
});

it('writes no account when nothing changed', async () => {
  const { community, sync, mirrored } = await linked();
  const before = await mirrored();
  community.clock.advance(1000);
  await sync();
  expect(await mirrored()).toEqual(before);
});

it('respects the tombstone of an erased member', async () => {
  const { community, site, sync, attempt, health } = await linked();
  await community.services.store.write(({ db }) =>
    db.updateTable('users').set({ state: 'erased' }).where('id', '=', '2').execute(),
  );
  await site.run('UPDATE accounts SET cash = 5 WHERE id = 2');
  await sync();
  expect((await attempt('Bob')).error).toBe('bad_credentials');
  expect((await health('accounts')).lastError).toBeNull();
  expect((await health('characters')).lastError).toBeNull();
});

it('reads 0, -1, NULL, a zero date and 2147483647 as a ban with no end', async () => {
  const { site, attempt } = await linked();
  const ends = [0, -1, null, '0000-00-00 00:00:00', 2147483647];
  for (const [index, end] of ends.entries()) {
    await site.run(`INSERT INTO bans VALUES (?, 'For good', ?)`, [index + 3, end]);
    expect(await attempt(`Player_${index + 3}`)).toMatchObject({ error: 'banned', banUntil: null });
  }
  await site.run(`INSERT INTO bans VALUES (2, 'Served', 1000000000)`);
  expect((await attempt('Bob')).user.banned).toBe(false);
  await site.run(`INSERT INTO bans VALUES (2, 'Fresh', 4000000000), (2, 'Older', 1100000000)`);
  expect(await attempt('Bob')).toMatchObject({ error: 'banned', banReason: 'Fresh' });
});

describe('an outage', () => {
  it('is unavailable at sign-in, and changes nobody', async () => {
    const { community, site, signIn, sync, recheck, relink, attempt, health, mirrored } =
      await linked();
    const ann = await signIn('Ann');
    await site.run('UPDATE accounts SET banned = 1 WHERE id = 2');
    await sync();
    const before = await mirrored();
    relink({ database: { ...site.settings, socket: `${community.dir}/no-database` } });
    await Promise.all([sync(), recheck()]);
    expect((await attempt('Ann')).error).toBe('unavailable');
    expect(await mirrored()).toEqual(before);
    expect((await ann.get('/characters')).body.items).toHaveLength(1);
    expect((await health('accounts')).lastError).toMatch(/^website\.database: /);

    relink({});
    await Promise.all([sync(), recheck()]);
    expect((await health('accounts')).failing).toBe(false);
  });

  it('deactivates and unbans nobody when a query fails halfway', async () => {
    const { site, sync, relink, health, mirrored } = await linked();
    await site.run('UPDATE accounts SET banned = 1 WHERE id = 20');
    await sync();
    const before = await mirrored();
    const failsLate =
      'IF(id < 19, 0, (SELECT id FROM accounts other WHERE other.id < accounts.id))';
    for (const queries of [
      { accounts: `SELECT id, username, password AS password_hash, ${failsLate} FROM accounts` },
      { bans: `SELECT id AS account_id FROM accounts WHERE ${failsLate}` },
    ]) {
      relink({ queries });
      await sync();
      expect((await health('accounts')).lastError).toContain(Object.keys(queries)[0]);
      expect(await mirrored()).toEqual(before);
    }
  });

  it('never passes off a connection lost in mid-read as a complete read', async () => {
    const site = await database('SELECT 1');
    const sql = `SELECT CONNECTION_ID() AS id, REPEAT('x', 500) AS filler FROM seq_1_to_60000`;
    const link = { ...site.settings, tls: false, setting: 'website.database' };
    let cut;
    const read = withDatabase(link, { timeoutSec: 60 }, async (reader) => {
      for await (const [row] of reader.slices({ setting: 'query', sql, columns: [] })) {
        await (cut ??= site.run('KILL ?', [row.id]));
      }
    });
    await expect(read).rejects.toMatchObject({ setting: 'website.database' });
  });
});

describe('a mass disappearance', () => {
  it('halts the sync and alerts the admins once when the query returns no rows', async () => {
    const { signIn, site, sync, recheck, attempt, health, mirrored } = await linked();
    const [ann, bob] = [await signIn('Ann'), await signIn('Bob')];
    await site.run('CREATE TABLE kept AS SELECT * FROM accounts; DELETE FROM accounts');
    await sync();
    await recheck();
    await sync();
    expect(active(await mirrored())).toHaveLength(20);
    expect((await bob.get('/characters')).body.items).toHaveLength(1);
    expect((await attempt('Bob')).error).toBe('unavailable');
    expect(await health('accounts')).toMatchObject({
      failing: true,
      lastError: expect.stringContaining('20 of 20'),
    });
    expect((await ann.get('/notifications')).body.items.map(({ title }) => title).sort()).toEqual([
      'The sync of accounts has halted',
      'The sync of characters has halted',
    ]);
    expect((await bob.get('/notifications')).body.items).toEqual([]);

    await site.run('INSERT INTO accounts SELECT * FROM kept');
    await sync();
    expect((await health('accounts')).failing).toBe(false);
  });

  it('goes through once the owner accepts it, but no further', async () => {
    const { community, site, sync, mirrored } = await linked();
    await site.run('DELETE FROM accounts WHERE id > 15');
    await sync();
    await site.run('DELETE FROM accounts WHERE id > 8');
    await community.services.store.write(acceptPurge);
    await sync();
    expect(active(await mirrored())).toHaveLength(20);
    await community.services.store.write(acceptPurge);
    await sync();
    expect(active(await mirrored())).toHaveLength(8);
  });
});

it('cannot write, even as a user who may', async () => {
  const site = await database(`CREATE TABLE notes (id INT)`);
  await site.run(`GRANT INSERT ON ${site.settings.name}.* TO reader@'127.0.0.1'`);
  const link = { ...site.settings, tls: false, setting: 'website.database' };
  const write = withDatabase(link, { timeoutSec: 60 }, (reader) =>
    reader.rows({ setting: 'query', sql: 'INSERT INTO notes VALUES (1)', columns: [] }),
  );
  await expect(write).rejects.toThrow('The link only reads');
});
