import { expect, it } from 'vitest';

import { testCommunity } from '../../testing/test-community';
import { seedCharacters } from '../characters';

it("gives the demo's characters a month of history, one suspicious fortune and a future", async () => {
  const community = await testCommunity();
  const [ann, root] = [await community.member('ann'), await community.admin('root')];
  const refused = [];
  const turn = await seedCharacters({
    userIds: [ann.id, root.id, 'id-cy'],
    report: async (batch) =>
      refused.push(...(await community.ingest.put('/characters', batch)).body.refused),
  });
  expect(refused).toEqual([]);

  const summary = async () => (await ann.get('/characters/pretend-1/summary')).body;
  const before = await summary();
  expect(before.points.length).toBeGreaterThan(50);
  expect(before.events.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['level', 'rename']),
  );
  expect((await root.get('/admin/movers')).body.gains[0]).toMatchObject({
    name: 'Lucky Loophole',
    change: 48_000_000,
    minutesPlayed: 7,
  });

  for (let turns = 0; turns < 40; turns++) await turn();
  expect((await summary()).character.playMinutes).toBeGreaterThan(before.character.playMinutes);
});
