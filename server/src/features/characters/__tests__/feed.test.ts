import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY, HOUR, MINUTE } from '../../../core/clock';
import { readLinkHealth } from '../../../core/link-health';
import { applyCharacters, eraseCharacters, unseenCharacters } from '../actions';
import { communityWithGame, moneyIn, record } from './game';

describe('the character feed', () => {
  it('keeps money of 3,000,000,000 and of -500 exactly, and details as given', async () => {
    const { ann, send, ago } = await communityWithGame();
    const details = {
      Job: '<b>Pilot</b>',
      Bank: 12.5,
      Vehicles: ['Dodo', 'Reefer'],
      Wanted: false,
    };
    await send(0, [
      record({ money: 3_000_000_000, details, createdAt: '2020-05-01T12:00:00+02:00' }),
      { id: 'c2', userId: ann.id, name: 'Bo', money: -500, details: [] },
    ]);
    expect((await ann.get('/characters')).body.items).toMatchObject([
      { money: 3_000_000_000, details, createdAt: '2020-05-01T10:00:00.000Z', asOf: ago(0) },
      { money: -500, level: null, playMinutes: null, createdAt: null, details: {} },
    ]);
  });

  it('takes a character before its account', async () => {
    const { community, report } = await communityWithGame();
    await report(0, { userId: 'id-late' });
    expect(moneyIn(await (await community.member('late')).get('/characters'))).toEqual([100]);
  });

  it('counts a late batch as stale, even after a report that changed nothing', async () => {
    const { ann, report, ago } = await communityWithGame();
    await report(3 * HOUR);
    await report(HOUR);
    expect(await report(2 * HOUR, { money: 5 })).toEqual({ accepted: 0, stale: 1, refused: [] });
    expect((await ann.get('/characters/c1')).body).toMatchObject({ money: 100, asOf: ago(HOUR) });
    expect(moneyIn(await ann.get('/characters/c1/history'))).toEqual([100]);
  });

  it('takes a repeated batch without a trace, and lets an equal time win', async () => {
    const { ann, report } = await communityWithGame();
    await report(HOUR);
    await report(0, { money: 200, level: 2 });
    const before = (await ann.get('/characters/c1/summary')).body;
    expect(await report(0, { money: 200, level: 2 })).toMatchObject({ accepted: 1 });
    expect((await ann.get('/characters/c1/summary')).body).toEqual(before);
    await report(0, { money: 250, level: 2 });
    expect(moneyIn(await ann.get('/characters/c1/history'))).toEqual([250, 100]);
  });

  it('leaves alone what a partial batch lacks, and takes the later of two records', async () => {
    const { ann, send } = await communityWithGame();
    await send(HOUR, [record(), record({ id: 'c2', name: 'Bo', money: 7 })]);
    await send(0, [record({ money: 1 }), record({ money: 2 })]);
    expect(moneyIn(await ann.get('/characters'))).toEqual([2, 7]);
  });

  it('applies the good part of a partly invalid batch and names the rest', async () => {
    const { ann, send } = await communityWithGame();
    const bad = [{ money: 1.5 }, { money: 2 ** 60 }, { name: '\u0000' }, { details: { a: {} } }];
    const result = await send(0, [...bad.map(record), null, record()], [42]);
    expect(result.accepted).toBe(1);
    expect(result.refused.map(({ index, message }) => [index, message.split(':')[0]])).toEqual([
      [0, 'money'],
      [1, 'money'],
      [2, 'name'],
      [3, 'details.a'],
      [4, 'Invalid input'],
      [6, 'Invalid input'],
    ]);
    expect(moneyIn(await ann.get('/characters'))).toEqual([100]);
  });

  it('tells the admins when nothing of a batch could be used', async () => {
    const { community, report } = await communityWithGame();
    await report(0, { id: 7 });
    const health = await readLinkHealth(community.services.store.db, 'characters');
    expect(health).toMatchObject({ failing: true, lastError: expect.stringContaining('id:') });
  });

  it('refuses a time far ahead and a batch of more than 5,000', async () => {
    const { report, send } = await communityWithGame();
    expect(await report(-6 * MINUTE)).toMatchObject({ error: 'invalid' });
    expect(await send(0, Array(5001).fill(record()))).toMatchObject({ error: 'invalid' });
  });

  it('ends at the newest word on each character, in whatever order batches arrive', async () => {
    const { ann, send } = await communityWithGame();
    const word = fc.record({ age: fc.nat(1000), money: fc.option(fc.nat(3), { freq: 3 }) });
    let run = 0;
    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(word, { selector: ({ age }) => age, minLength: 1, maxLength: 6 }),
        async (words) => {
          const id = `run-${run++}`;
          for (const { age, money } of words) {
            await (money === null ? send(age, [], [id]) : send(age, [record({ id, money })]));
          }
          const [newest] = words.toSorted((a, b) => a.age - b.age);
          expect((await ann.get(`/characters/${id}`)).body.money ?? null).toBe(newest.money);
        },
      ),
      { seed: 3, numRuns: 25 },
    );
  });

  it('tells the old owner, the new one and the admins of a change, and nobody of a repeat', async () => {
    const { community, ann, root, report } = await communityWithGame();
    const [bob, eve] = [await community.member('bob'), await community.member('eve')];
    await report(HOUR);
    const sockets = await Promise.all([ann, bob, eve, root].map((member) => member.connect()));
    await report(MINUTE);
    await report(0, { userId: bob.id });
    // An answer on each socket comes after all that was sent to it before.
    await Promise.all(sockets.map((socket) => socket.ask('message.send', {})));
    const counts = (event) => sockets.map((socket) => socket.heard(event).length);
    expect(counts('characters.changed')).toEqual([1, 1, 0, 0]);
    expect(counts('admin.characters')).toEqual([0, 0, 0, 1]);
  });

  it('finds what a complete read of the SQL link no longer holds, and only that', async () => {
    const { community, report } = await communityWithGame();
    const { services } = community;
    const now = community.clock.now();
    const read = (asOf, ids) =>
      applyCharacters(services, {
        source: 'sql',
        asOf,
        characters: ids.map((id) => record({ id })),
      });
    await read(now - 3 * HOUR, ['kept', 'gone']);
    await report(2 * HOUR, { id: 'gone', money: 5 });
    await report(2 * HOUR, { id: 'ingested' });
    await read(now, ['kept']);
    expect(await unseenCharacters(services.store.db, 'sql', now)).toEqual({
      ids: ['gone'],
      total: 2,
    });
  });

  it("erases a member's characters and their part of another's history, for good", async () => {
    const { community, ann, root, report } = await communityWithGame();
    await report(3 * DAY);
    await report(3 * DAY, { id: 'sold', name: 'Old Name', money: 1 });
    await report(HOUR, { id: 'sold', name: 'New Name', money: 2, userId: root.id });
    await community.services.store.write(async (tx) => {
      await tx.db.updateTable('users').set({ state: 'erased' }).where('id', '=', ann.id).execute();
      await eraseCharacters(tx, ann.id);
    });

    expect((await report(0)).refused).toHaveLength(1);
    expect((await root.get('/admin/characters/c1')).status).toBe(404);
    const { body } = await root.get('/admin/characters/sold');
    expect(body.points).toMatchObject([{ money: 2 }]);
    expect(JSON.stringify(body)).not.toMatch(/Old Name|ann/);
    expect((await root.get('/admin/movers')).body.gains).toEqual([]);
  });
});
