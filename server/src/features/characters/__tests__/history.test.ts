import { describe, expect, it } from 'vitest';

import { DAY, HOUR, MINUTE } from '../../../core/clock';
import { communityWithGame, moneyIn } from './game';

const told = ({ body }) =>
  body.events.map(({ kind, from, to }) => [kind, from, to].join(' ').trim());

describe("a character's history", () => {
  it('gives the change over each window from the last value known before it', async () => {
    const { ann, report, ago } = await communityWithGame();
    await report(20 * DAY);
    await report(9 * DAY, { money: 400, level: 2, playMinutes: 70 });
    await report(3 * DAY, { money: 1000, level: 2, playMinutes: 100 });
    await report(HOUR, { money: 900, level: 3, playMinutes: 130, name: 'Ada Stone' });
    const summary = await ann.get('/characters/c1/summary');
    expect(summary.body.changes).toMatchObject({
      day: { money: -100, level: 1, playMinutes: 30 },
      week: { money: 500, level: 1, playMinutes: 60 },
      month: { money: 800, level: 2, playMinutes: 120, from: ago(20 * DAY) },
    });
    expect(told(summary)).toEqual(['rename Ada Vale Ada Stone', 'level 2 3', 'level 1 2', 'seen']);
  });

  it.each([
    ['day', DAY, 1000],
    ['week', 7 * DAY, MINUTE],
  ])('says from when a %s counts whose start was thinned away', async (window, length, tick) => {
    const { community, ann, root, report, ago } = await communityWithGame();
    community.clock.advance(30 * tick);
    await report(20 * DAY);
    await report(length + 10 * tick, { money: 1_000_100 });
    await report(length - 10 * tick, { money: 1_000_100, playMinutes: 11 });
    await report(HOUR, { money: 1_000_110 });
    const figures = async () => [
      (await ann.get('/characters/c1/summary')).body.changes[window],
      (await root.get(`/admin/movers?window=${window}`)).body.gains[0],
    ];
    const countedFrom = (from) => [
      { money: 10, from },
      { change: 10, from },
    ];
    expect(await figures()).toMatchObject(countedFrom(ago(length + 10 * tick)));

    await community.services.jobs.run('prune character history');
    expect(await figures()).toMatchObject(countedFrom(ago(length - 10 * tick)));
  });

  it('is shown, and its changes are told, only to staff with `characters`', async () => {
    const { community, report } = await communityWithGame();
    const moe = await community.staff('moe', ['moderate', 'members']);
    const cas = await community.staff('cas', ['characters']);
    const [unaware, told] = [await moe.connect(), await cas.connect()];
    await report(0);
    for (const path of ['/characters/c1', '/characters/c1/history']) {
      expect([(await moe.get(path)).status, (await cas.get(path)).status]).toEqual([404, 200]);
    }
    await expect.poll(() => told.heard('admin.characters')).toHaveLength(1);
    expect(unaware.heard('admin.characters')).toEqual([]);
  });

  it("answers not_found to a player who asks for another's", async () => {
    const { community, root, report } = await communityWithGame();
    const bob = await community.member('bob');
    await report(0);
    const unknown = await bob.get('/characters/none');
    for (const path of ['', '/history', '/summary']) {
      expect(await bob.get(`/characters/c1${path}`)).toMatchObject({
        status: 404,
        body: unknown.body,
      });
    }
    expect((await bob.get('/admin/characters/c1')).body.error).toBe('forbidden');
    expect((await root.get('/characters/c1')).status).toBe(200);
    expect((await root.get('/characters/c1/summary')).status).toBe(404);
  });

  it('starts afresh for a new owner, and stays whole for admins', async () => {
    const { community, ann, root, report } = await communityWithGame();
    const bob = await community.member('bob');
    await report(3 * HOUR);
    await report(2 * HOUR, { money: 9000, level: 2, playMinutes: 12 });
    await report(HOUR, { money: 50, level: 2, userId: bob.id, name: 'Bea Vale' });

    expect((await ann.get('/characters/c1')).status).toBe(404);
    expect(moneyIn(await bob.get('/characters/c1/history'))).toEqual([50]);
    const summary = await bob.get('/characters/c1/summary');
    expect(JSON.stringify(summary.body)).not.toMatch(/Ada|:9000|ann/);
    expect(summary.body.changes.day.money).toBe(0);

    const adminView = await root.get('/admin/characters/c1');
    expect(told(adminView)).toEqual([
      'transfer ann bob',
      'rename Ada Vale Bea Vale',
      'level 1 2',
      'seen',
    ]);
    expect(adminView.body.owner).toEqual({ id: bob.id, username: 'bob' });
    expect(adminView.body.jumps).toMatchObject([{ money: -8950 }, { money: 8900, playMinutes: 2 }]);
    expect(moneyIn(await root.get('/admin/characters/c1/history'))).toEqual([50, 9000, 100]);
  });

  it('keeps a removed character for admins, and resumes it if it comes back', async () => {
    const { ann, root, report, send, ago } = await communityWithGame();
    await report(3 * HOUR);
    await send(2 * HOUR, [], ['c1']);
    expect(moneyIn(await ann.get('/characters'))).toEqual([]);
    expect((await root.get('/admin/characters/c1')).body.character.removedAt).toBe(ago(2 * HOUR));

    await report(HOUR, { money: 200 });
    expect(moneyIn(await ann.get('/characters/c1/history'))).toEqual([200, 100]);
    expect(told(await root.get('/admin/characters/c1'))).toEqual(['return', 'removal', 'seen']);
  });

  it("treats a new character under a removed one's id as a first sighting", async () => {
    const { ann, root, report, send } = await communityWithGame();
    await report(3 * HOUR);
    await send(2 * HOUR, [], ['c1']);
    await report(HOUR, { name: 'Cy New', money: 5000 });
    expect(moneyIn(await ann.get('/characters/c1/history'))).toEqual([5000]);
    expect((await root.get('/admin/movers')).body.gains).toEqual([]);
    expect(told(await root.get('/admin/characters/c1'))).toEqual(['seen', 'removal', 'seen']);
  });

  it('pages without holes, and thins with age to the first point and the last of each hour', async () => {
    const { community, ann, report } = await communityWithGame();
    for (let minute = 0; minute < 120; minute++) {
      await report(3 * DAY - minute * MINUTE, { money: minute });
    }
    const first = await ann.get('/characters/c1/history');
    const second = await ann.get(`/characters/c1/history?before=${first.body.next}`);
    expect([...moneyIn(first), ...moneyIn(second)]).toEqual([...Array(120).keys()].reverse());
    expect(second.body.next).toBeNull();

    await community.services.jobs.run('prune character history');
    expect(moneyIn(await ann.get('/characters/c1/history'))).toEqual([119, 59, 0]);
  });
});
