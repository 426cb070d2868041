import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { expiryOf, thinForChart } from '../thinning';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const NOW = Date.UTC(2027, 0, 6, 12);

const survivors = (times) =>
  times.filter(
    (at, index) => index === times.length - 1 || (expiryOf(at, times[index + 1]) ?? Infinity) > NOW,
  );
const every = (step, span) => Array.from({ length: span / step }, (_, n) => NOW - span + n * step);
const timesWithin = (span) =>
  fc
    .uniqueArray(fc.integer({ min: NOW - span, max: NOW }), { minLength: 1, size: 'large' })
    .map((times) => times.sort((a, b) => a - b));

describe('thinning of stored history', () => {
  it('keeps every point of the last three hours', () => {
    const times = every(1000, 3 * HOUR - 1000);
    expect(survivors(times)).toEqual(times);
  });

  it('holds a character that changes every five minutes to the same size after two years as after five', () => {
    const afterTwo = survivors(every(5 * MINUTE, 730 * DAY));
    expect(afterTwo.length).toBeLessThan(1200);
    expect(survivors(every(5 * MINUTE, 1825 * DAY))).toEqual(afterTwo);
  });

  it('keeps a value that held for years until it has been outdated for one', () => {
    expect(survivors([NOW - 900 * DAY, NOW - 300 * DAY])).toHaveLength(2);
  });

  it.each([
    [DAY, MINUTE],
    [7 * DAY, HOUR],
    [30 * DAY, 6 * HOUR],
  ])('moves the start of a %i ms window back by less than %i ms', (window, step) => {
    const start = NOW - window;
    const nearStart = timesWithin(4 * step).map((times) => times.map((at) => at - window + step));
    fc.assert(
      fc.property(nearStart, (times) => {
        const settled = times.findLast((at) => at < start - step) ?? -Infinity;
        const baseline = survivors(times).findLast((at) => at <= start) ?? -Infinity;
        const sharesStep = Math.floor(settled / step) === Math.floor(start / step);
        return sharesStep || baseline >= settled;
      }),
      { seed: 3 },
    );
  });
});

describe('thinning for a chart', () => {
  it('leaves a short history alone', () => {
    const points = every(1000, 200_000).map((at) => ({ at }));
    expect(thinForChart(points, NOW)).toEqual(points);
  });

  it('cuts a long one to a few hundred points, with its first and last', () => {
    const points = every(MINUTE, 40 * DAY).map((at) => ({ at }));
    const thinned = thinForChart(points, NOW);
    expect(thinned.length).toBeLessThan(420);
    expect([thinned[0], thinned.at(-1)]).toEqual([points[0], points.at(-1)]);
  });
});
