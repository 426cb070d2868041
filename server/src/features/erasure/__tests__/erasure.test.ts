import { execFile, execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { accepted } from '../../../testing/client';
import { PASSWORD } from '../../../testing/community';
import { columnsHolding, readTables } from '../../../testing/tables';
import { testCommunity } from '../../../testing/test-community';

const key = () => ({ clientKey: crypto.randomUUID() });

const sendCharacter = (community) =>
  community.ingest.put('/characters', {
    asOf: new Date(community.clock.now()).toISOString(),
    characters: [{ id: 'c1', userId: 'gone-1', name: 'Secret Rider', money: 5 }],
  });

/** All that is personal about this member holds the word "secret". */
async function livedInCommunity() {
  const community = await testCommunity();
  const [bob, mod] = [await community.member('bob'), await community.admin('mod')];
  await community.account('ann', {
    id: 'gone-1',
    username: 'SecretFormer',
    banned: true,
    banReason: 'secret ban',
  });
  await community.account('ann', { username: 'SecretAnn', rank: 'secret rank', banned: false });
  const ann = await community.signIn('SecretAnn');
  await accepted(sendCharacter(community));

  const pm = await accepted(ann.post('/messages', { to: 'bob', text: 'my secret', ...key() }));
  await accepted(bob.post('/messages', { to: 'SecretAnn', text: 'your secret', ...key() }));
  await accepted(bob.post('/messages', { to: 'mod', text: 'Unrelated', ...key() }));
  await accepted(
    bob.post('/forum/categories/general/threads', { title: 'Boats', body: 'Well?', ...key() }),
  );
  await accepted(ann.post('/forum/threads/1/posts', { body: 'A public reply', ...key() }));
  await accepted(
    bob.post('/reports', { subject: { kind: 'pm', id: pm.id }, reason: 'spam', ...key() }),
  );
  await accepted(
    ann.post('/feedback', { type: 'idea', subject: 'secret', text: 'A secret idea', ...key() }),
  );
  await accepted(
    mod.post('/admin/pushes', {
      target: 'user',
      targetUserId: ann.id,
      title: 'secret',
      body: 'secret',
      ...key(),
    }),
  );
  await accepted(ann.put(`/me/ignored/${bob.id}`));
  await accepted(bob.put(`/me/ignored/${ann.id}`));
  const crash = { eventId: 'e', groupKey: 'g', appVersion: '1', device: 'd', stack: 's', fatal: 1 };
  await community.services.store.write(({ db, now }) =>
    db
      .insertInto('crashReports')
      .values({ ...crash, userId: ann.id, createdAt: now })
      .execute(),
  );
  return { community, ann, bob, mod, pm };
}

it('signs the member out, and takes neither their name nor "Deleted member" at sign-in', async () => {
  const { community, ann } = await livedInCommunity();
  await accepted(community.ingest.delete('/accounts/gone-1'));
  expect((await ann.get('/me')).status).toBe(401);
  for (const username of ['SecretAnn', 'Deleted member']) {
    const { body } = await community.guest.post('/session', { username, password: PASSWORD });
    expect(body.error).toBe('bad_credentials');
  }
});

it('keeps public posts under "Deleted member", and tells the other side of a conversation', async () => {
  const { community, bob, mod, pm } = await livedInCommunity();
  const socket = await bob.connect();
  await community.ingest.delete('/accounts/gone-1');
  await accepted(community.ingest.delete('/accounts/gone-1'));

  await expect
    .poll(() => socket.heard('pm.removed'))
    .toEqual([{ conversationId: pm.conversationId }]);
  expect((await bob.get('/conversations')).body.items).toHaveLength(1);
  expect((await bob.get('/forum/threads/1/posts')).body.items[1]).toMatchObject({
    authorName: 'Deleted member',
    body: 'A public reply',
  });
  expect((await mod.get('/admin/audit?topic=erasures')).body.items).toMatchObject([
    { actor: { name: 'The owner' }, target: { name: 'Deleted member' } },
  ]);
});

it('erases a conversation that is longer than one write', async () => {
  const { community, ann, pm } = await livedInCommunity();
  const row = { conversationId: Number(pm.conversationId), senderId: ann.id, text: 'secret' };
  await community.services.store.write(({ db, now }) =>
    db
      .insertInto('privateMessages')
      .values(Array.from({ length: 998 }, (_, sequence) => ({ ...row, sequence, createdAt: now })))
      .execute(),
  );
  await community.ingest.delete('/accounts/gone-1');
  expect(columnsHolding(await readTables(community.services.store.db), 'secret')).toEqual([]);
});

it.each(['known', 'not yet seen'])(
  'keeps the next sync from bringing back an id that was %s',
  async (kind) => {
    const community = await testCommunity();
    if (kind === 'known') await community.account('ann', { id: 'gone-1' });
    await accepted(community.ingest.delete('/accounts/gone-1'));
    await expect(community.account('ann', { id: 'gone-1' })).rejects.toThrow('was erased');
    expect((await sendCharacter(community)).body.accepted).toBe(0);
    expect((await community.member('ann', { id: 'new-ann' })).id).toBe('new-ann');
  },
);

it("files a member's request once in the feedback inbox, and erases nothing by itself", async () => {
  const community = await testCommunity();
  const [ann, mod] = [await community.member('ann'), await community.admin('mod')];
  expect((await ann.get('/me/erasure-request')).body).toEqual({ requestedAt: null });
  const { requestedAt } = await accepted(ann.put('/me/erasure-request'));
  await ann.put('/me/erasure-request');
  expect((await ann.get('/me/erasure-request')).body).toEqual({ requestedAt });
  expect((await mod.get('/admin/feedback')).body.items).toMatchObject([
    { type: 'erasure', userId: ann.id, createdAt: requestedAt },
  ]);
});

it('erases by command beside a running server, once told to go ahead', async () => {
  const community = await testCommunity();
  const [ann, bob] = [await community.member('ann'), await community.member('bob')];
  const pm = await accepted(ann.post('/messages', { to: 'bob', text: 'Hello', ...key() }));
  const socket = await bob.connect();
  const main = join(import.meta.dirname, '../../../cli/main.ts');
  const erase = (...args) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', main, 'user', 'erase', community.dir, ...args],
      { env: { ...process.env, ...community.env } },
    );

  await expect(erase('ann')).rejects.toThrow('This erases ann (id id-ann) for good');
  expect((await ann.get('/me')).status).toBe(200);
  expect((await erase('ANN', '--yes')).stdout).toBe('Erased ann (id id-ann).\n');
  await expect
    .poll(() => socket.heard('pm.removed'))
    .toEqual([{ conversationId: pm.conversationId }]);
  await erase(bob.id, '--id', '--yes');
  expect([(await ann.get('/me')).status, (await bob.get('/me')).status]).toEqual([401, 401]);
}, 240_000);

const filesHolding = ({ dir }, pattern) =>
  readdirSync(dir)
    .filter((name) => name.startsWith('community.db'))
    // Another process reads them, as closing a file here would drop SQLite's locks on it.
    .filter((name) =>
      pattern.test(
        execFileSync('cat', [join(dir, name)], { encoding: 'latin1', maxBuffer: Infinity }),
      ),
    );

it.each([
  ['small', 0],
  ['large', 12_000],
])('leaves nothing personal in the files of a %s database', async (_, padding) => {
  const { community, ann, pm } = await livedInCommunity();
  const onSqlite = community.services.store.dialect === 'sqlite';
  const ownId = Number(pm.conversationId);
  await community.services.store.write(async ({ db, now }) => {
    for (let n = 0; n < 3000 + padding; n++) {
      const isOwn = n < 3000 && n % 10 > 0;
      const text = isOwn ? `secret ${'x'.repeat((n * 37) % 200)}` : 'y'.repeat(n < 3000 ? 50 : 900);
      const row = {
        conversationId: isOwn ? ownId : ownId + 1,
        senderId: isOwn ? ann.id : 'id-bob',
        text,
      };
      await db
        .insertInto('privateMessages')
        .values({ ...row, sequence: n, createdAt: now })
        .execute();
    }
  });
  expect(filesHolding(community, /secret/).length > 0).toBe(onSqlite);
  await accepted(community.ingest.delete('/accounts/gone-1'));
  expect(filesHolding(community, /secret/i)).toEqual([]);
});

it("tells the member's phones that the account is erased, connected or not", async () => {
  const community = await testCommunity();
  const ann = await community.member('ann');
  const socket = await ann.connect();
  await community.ingest.delete(`/accounts/${ann.id}`);
  const refusal = { error: 'unauthorized', code: 'erasure.done' };
  await expect.poll(() => socket.heard('session.ended')).toMatchObject([refusal]);
  expect((await ann.get('/me')).body).toMatchObject(refusal);
});

it('keeps a request open until it is declined with a reason, which the member is told', async () => {
  const community = await testCommunity();
  const [ann, mod] = [await community.member('ann'), await community.staff('mod', ['support'])];
  await ann.put('/me/erasure-request');
  const open = async () => (await mod.get('/admin/feedback')).body.items;
  const [{ id }] = await open();
  expect((await mod.patch(`/admin/feedback/${id}`, { handled: true })).body.code).toBe(
    'erasure.staysOpen',
  );
  expect(await open()).toHaveLength(1);

  await accepted(mod.post(`/admin/feedback/${id}/decline`, { reason: 'A dispute is open' }));
  expect(await open()).toEqual([]);
  expect((await ann.get('/me/erasure-request')).body).toMatchObject({
    requestedAt: null,
    declined: { reason: 'A dispute is open' },
  });
  expect((await ann.get('/notifications')).body.items).toMatchObject([
    { body: 'A dispute is open' },
  ]);
  await ann.put('/me/erasure-request');
  expect(await open()).toHaveLength(1);
  await community.ingest.delete(`/accounts/${ann.id}`);
  expect(await open()).toEqual([]);
});
