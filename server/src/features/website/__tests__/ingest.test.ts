import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { DAY, HOUR, toIso } from '../../../core/clock';
import { testCommunity } from '../../../testing/test-community';
import { acceptPurge } from '../halt';

const REGISTERED = Date.parse('2024-01-15T12:00:00Z');

/** Every column that holds this text, as `table.column`. */
async function columnsHolding({ services }, text: string) {
  const found = [];
  for (const { name } of await services.store.db.introspection.getTables()) {
    if (/^(searchPieces|accessChanges|socket_io)/.test(name)) continue;
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(services.store.db);
    for (const [column, value] of rows.flatMap((row) => Object.entries(row))) {
      if (String(value).includes(text)) found.push(`${name}.${column}`);
    }
  }
  return [...new Set(found)].sort();
}

describe('a reused id', () => {
  it('leaves the newcomer nothing of the earlier member, whose words keep their name', async () => {
    const community = await testCommunity();
    const [ann, bob] = [
      await community.admin('Ann'),
      await community.admin('Bob', { groups: ['x'] }),
    ];
    const [board] = (await bob.get('/forum/categories')).body.items.slice(-1);
    const socket = await bob.connect();
    const asOf = toIso(community.clock.now());
    const done = await Promise.all([
      ann.post('/messages', { to: 'Bob', text: 'A secret', clientKey: 'a' }),
      bob.post('/messages', { to: 'Ann', text: 'Another', clientKey: 'b' }),
      bob.post(`/forum/categories/${board.id}/threads`, {
        title: 'Mine',
        body: 'Hi',
        clientKey: 'c',
      }),
      bob.post('/feedback', { type: 'bug', subject: 'Bug', text: 'It is broken', clientKey: 'd' }),
      bob.post('/admin/pushes', { target: 'global', title: 'Hi', body: 'All', clientKey: 'e' }),
      ann.get(`/admin/users/${bob.id}`),
      ann.post('/reports', {
        subject: { kind: 'member', id: bob.id },
        reason: 'spam',
        clientKey: 'r',
      }),
      community.ingest.put('/characters', {
        asOf,
        characters: [{ id: 'c', userId: bob.id, name: 'Rita', money: 1 }],
      }),
    ]);
    expect(done.filter(({ status }) => status !== 200)).toEqual([]);
    await socket.ask('message.send', { channel: 'public', text: 'Hello', clientKey: 'f' });

    community.clock.advance(HOUR);
    const registeredAt = toIso(community.clock.now());
    await community.account('Newcomer', { id: bob.id, registeredAt });
    await expect.poll(() => socket.heard('session.ended')).toHaveLength(1);
    const left = await columnsHolding(community, bob.id);
    expect(left.filter((column) => column !== 'presence.userId')).toEqual([
      'searchNames.userId',
      'users.id',
    ]);
    const newcomer = await community.signIn('Newcomer');
    await ann.post('/messages', { to: 'Bob', text: 'Still there?', clientKey: 'g' });
    expect((await ann.get('/conversations')).body.items).toHaveLength(1);
    for (const path of ['/conversations', '/characters', '/notifications']) {
      expect((await newcomer.get(path)).body.items, path).toEqual([]);
    }
    expect((await ann.get('/chat/public/messages')).body.items).toMatchObject([
      { authorName: 'Bob' },
    ]);
  });

  it('is never read into a shift of hours, an earlier date or an unknown one', async () => {
    const community = await testCommunity();
    const bob = await community.member('Bob');
    community.clock.advance(HOUR);
    const now = community.clock.now();
    for (const time of [
      REGISTERED + HOUR,
      REGISTERED + 9 * DAY,
      null,
      now,
      now + HOUR,
      REGISTERED,
    ]) {
      await community.account('Bob', { registeredAt: time && toIso(time) });
      expect((await bob.get('/me')).status).toBe(200);
    }
  });

  it('of an erased member opens for someone who registered after the erasure', async () => {
    const community = await testCommunity();
    const { id } = await community.member('Bob');
    await community.ingest.delete(`/accounts/${id}`);
    await expect(community.account('Bob')).rejects.toThrow('erased');
    community.clock.advance(HOUR);
    const newcomer = await community.member('Newcomer', {
      id,
      registeredAt: toIso(community.clock.now()),
    });
    expect(newcomer.id).toBe(id);
  });

  it('halts once many have come, even one at a time, until the owner accepts', async () => {
    const community = await testCommunity();
    const names = ['a', 'b', 'c', 'd', 'e', 'f'];
    for (const name of names) await community.account(name);
    community.clock.advance(HOUR);
    for (const name of names)
      await community.account(name, { registeredAt: toIso(community.clock.now()) });
    await expect(community.signIn('f')).rejects.toThrow('unavailable');

    await community.services.store.write(acceptPurge);
    await community.services.jobs.run('website recheck');
    expect((await community.member('f')).id).toBe('id-f');
  });
});

it("refuses a message to a member whose website takes none, but not staff's", async () => {
  const community = await testCommunity();
  await community.account('Bob', { restrictions: ['receiveMessages'] });
  const write = async (sender) =>
    (await sender.post('/messages', { to: 'Bob', text: 'Hi', clientKey: 'k' })).body.code;
  expect(await write(await community.member('Cat'))).toBe('restriction.receiveMessages');
  expect(await write(await community.admin('Ann'))).toBeUndefined();
});
