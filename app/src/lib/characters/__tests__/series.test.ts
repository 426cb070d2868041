import { changeText, detailText, playedText } from '../labels';
import { moneySteps, seriesOf } from '../series';

const HOUR = 3_600_000;
const NOW = Date.UTC(2027, 0, 6);
const iso = (hoursAgo) => new Date(NOW - hoursAgo * HOUR).toISOString();
const point = (hoursAgo, money, playMinutes = null) => ({
  at: iso(hoursAgo),
  money,
  level: null,
  playMinutes,
});

const summary = (points, from = points[0].at) => ({
  points,
  changes: { day: { from } },
  now: iso(0),
});

describe("a figure's series", () => {
  it('starts at the value that held before the range and runs to now', () => {
    expect(seriesOf(summary([point(90, 5), point(2, 8)]), 'money', 'day').points).toEqual([
      { at: NOW - 24 * HOUR, value: 5 },
      { at: NOW - 2 * HOUR, value: 8 },
      { at: NOW, value: 8 },
    ]);
  });

  it('starts where the change does when the value before the range was thinned away', () => {
    const { points } = seriesOf(summary([point(90, 5), point(23, 8)], iso(23)), 'money', 'day');
    expect(points.map(({ value }) => value)).toEqual([8, 8]);
  });

  it('holds a first report from a game whose clock runs ahead', () => {
    const { from, to, points } = seriesOf(summary([point(-0.05, 5)]), 'money', 'all');
    expect(to - from).toBe(HOUR);
    expect(points).toEqual([{ at: to, value: 5 }]);
  });
});

it('lists each change of money, but neither the oldest point nor one that only added play time', () => {
  expect(moneySteps([point(1, 40, 30), point(2, 100, 25), point(3, 100, 10)])).toEqual([
    { from: iso(2), to: iso(1), money: -60, level: null, playMinutes: 5, balance: 40 },
  ]);
});

it('tells an unknown figure from zero', () => {
  expect([null, 0, 61, -5].map((minutes) => changeText('playMinutes', minutes, ''))).toEqual([
    '—',
    '0 min',
    '+1 h 1 min',
    '−5 min',
  ]);
  expect([null, 0].map(playedText)).toEqual(['Play time unknown', 'No time played']);
  expect([null, 0, false, [], ['Dodo', 2]].map(detailText)).toEqual([
    '—',
    '0',
    'No',
    '—',
    'Dodo, 2',
  ]);
});
