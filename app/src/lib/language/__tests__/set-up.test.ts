import { plural } from '@lingui/core/macro';

it('words plurals by rule on an engine without Intl.PluralRules, as Hermes is', () => {
  delete (Intl as any).PluralRules;
  require('../set-up');
  const players = (count) => plural(count, { one: '# player', other: '# players' });
  expect([0, 1, 1200].map(players)).toEqual(['0 players', '1 player', '1,200 players']);
  expect(new Intl.PluralRules('ru').select(22)).toBe('few');
});
