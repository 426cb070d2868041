import { expect, it } from 'vitest';

import { parseSettings } from '../../../core/settings/settings';
import { communityWithGame, moneyIn } from './game';

const characterPage = {
  lists: { kinds: { 1: 'Boat' } },
  sections: {
    things: {
      title: 'Things',
      columns: {
        kind: { label: 'Kind', list: 'kinds' },
        price: { label: 'Price', format: 'Money' },
        bought: { label: 'Bought', format: 'date' },
        insured: { label: 'Insured', format: 'yesno' },
      },
    },
    record: { title: 'Record', staffOnly: true, columns: { offence: 'Offence' } },
  },
};

it('shows ingested rows in their formats, and staff sections only in the panel', async () => {
  const { community, ann, root, report } = await communityWithGame();
  community.setSettings({ characterPage });
  const sections = {
    things: [
      { kind: 1, price: '2500.50', bought: 1700000000, insured: 1, hidden: 'secret' },
      { kind: 2, price: 'n/a', bought: '2024-03-01T20:00:00+02:00', insured: false },
      { bought: 0 },
    ],
    record: [{ offence: 'secret' }],
    unlisted: [{ note: 'secret' }],
  };
  expect((await report(0, { sections })).accepted).toBe(1);
  await report(0, { id: 'c2', userId: root.id, sections });

  expect((await ann.get('/characters/c1/sections')).body.items).toMatchObject([
    {
      title: 'Things',
      rows: [
        ['Boat', 2500.5, '2023-11-14T22:13:20.000Z', true],
        ['2', 'n/a', '2024-03-01T18:00:00.000Z', false],
        [null, null, null, null],
      ],
    },
  ]);
  for (const [member, id] of [
    [ann, 'c1'],
    [root, 'c2'],
  ]) {
    for (const path of ['', `/${id}`, `/${id}/summary`, `/${id}/sections`]) {
      expect(JSON.stringify((await member.get(`/characters${path}`)).body)).not.toContain('secret');
    }
  }
  expect((await root.get('/admin/characters/c1/sections')).body.items[1].rows).toEqual([
    ['secret'],
  ]);
});

it('counts no gain when money moves between the parts of wealth', async () => {
  const { ann, report } = await communityWithGame();
  const holding = (age, details) =>
    report(age, { money: undefined, wealth: ['Cash', 'Bank'], details });
  await holding(2000, { Cash: 700, Bank: 300 });
  await holding(1000, { Bank: 1000 });
  for (const details of [{}, { Cash: 'lots' }, { Cash: 2 ** 53, Bank: 1 }]) {
    expect((await holding(0, details)).refused[0].message).toMatch(/^wealth:/);
  }
  expect(moneyIn(await ann.get('/characters/c1/history'))).toEqual([1000]);
});

it.each([
  ['{ title: A, query: SELECT 1, columns: { a: A } }', 'with :id'],
  ['{ title: A, query: "SELECT :id", columns: { a: A } }', "Name the game's database"],
  ['{ title: A, columns: { a: { label: A, list: cars } } }', 'Add this list'],
  ['{ title: A, columns: {} }', 'Name 1 to 12 columns'],
])('names the mistake in the section %s', (section, cause) => {
  const text = `name: A\ncharacterPage:\n  sections:\n    one: ${section}`;
  expect(() => parseSettings(text, 0)).toThrow(cause);
  expect(() => parseSettings(text, 0)).toThrow(expect.objectContaining({ line: 4 }));
});
