import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY, HOUR } from '../../../core/clock';
import { communityWithGame, record } from './game';

const changes = (movers) => movers.map(({ characterId, change }) => [characterId, change]);

describe('the largest gains and losses', () => {
  it('rank each side beside the minutes played, without first sightings or the removed', async () => {
    const { ann, root, send } = await communityWithGame();
    await send(
      40 * DAY,
      ['up', 'down', 'early', 'gone', 'idle'].map((id) => record({ id })),
    );
    await send(3 * DAY, [record({ id: 'early', money: 900 })]);
    await send(HOUR, [
      record({ id: 'up', money: 3_000_000_100, playMinutes: 14 }),
      record({ id: 'down', money: -500, playMinutes: null, userId: 'unknown' }),
      record({ id: 'gone', money: 777 }),
      record({ id: 'new', money: 9e12 }),
    ]);
    await send(0, [], ['gone']);

    expect((await root.get('/admin/movers?window=day')).body).toMatchObject({
      gains: [{ change: 3e9, minutesPlayed: 4, owner: { id: ann.id, username: 'ann' } }],
      losses: [{ change: -600, minutesPlayed: null, owner: { id: 'unknown', username: null } }],
    });
    expect(changes((await root.get('/admin/movers?window=week')).body.gains)).toEqual([
      ['up', 3e9],
      ['early', 800],
    ]);
    expect((await ann.get('/admin/movers')).body.error).toBe('forbidden');
  });

  it('find a loss that shows only once an earlier gain has left the window, among many', async () => {
    const { community, root, send } = await communityWithGame();
    const crowd = (money) =>
      Array.from({ length: 500 }, (_, n) => record({ id: `n${n}`, money: money(n) }));
    await send(2 * DAY, [...crowd(() => 0), record({ money: 0 })]);
    await send(
      23 * HOUR,
      crowd((n) => n - 250),
    );
    await send(22 * HOUR, [record({ money: 50 })]);
    await send(HOUR, [record({ money: 0 })]);
    expect((await root.get('/admin/movers')).body.losses).toHaveLength(20);

    community.clock.advance(3 * HOUR);
    await community.services.jobs.run('review gains and losses');
    const { body } = await root.get('/admin/movers');
    expect([changes(body.gains), changes(body.losses)]).toEqual([[], [['c1', -50]]]);
  });

  it("agree with each character's own page as time passes", async () => {
    const { community, root, report } = await communityWithGame();
    const step = fc.record({ hours: fc.nat(40), money: fc.nat(3), review: fc.boolean() });
    for (const { hours, money, review } of fc.sample(step, { seed: 3, numRuns: 25 })) {
      await report(0, { money });
      community.clock.advance(hours * HOUR);
      if (review) await community.services.jobs.run('review gains and losses');
      const admin = await community.signIn(root.username);
      const adminView = (await admin.get('/admin/characters/c1')).body;
      for (const window of ['day', 'week']) {
        const { gains, losses } = (await admin.get(`/admin/movers?window=${window}`)).body;
        expect([...gains, ...losses][0]?.change ?? 0).toBe(adminView.changes[window].money);
      }
    }
  });
});
