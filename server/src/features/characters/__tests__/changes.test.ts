import { describe, expect, it } from 'vitest';

import { changeSince, largestJumps } from '../changes';

const point = (at, money, level = 1, playMinutes = at) => ({ at, money, level, playMinutes });
const points = [point(10, 100), point(20, 900, 2), point(30, -500, 2), point(40, -500, 3)];
const present = points.at(-1);

describe('the change over a window', () => {
  it('starts from the last value known before the window, however old', () => {
    expect(changeSince(points, present, 29)).toEqual({
      from: 20,
      to: 40,
      money: -1400,
      level: 1,
      playMinutes: 20,
    });
  });

  it('counts a report made exactly at the start as before the window', () => {
    expect(changeSince(points, present, 30).money).toBe(0);
  });

  it('does not count a first sighting as a gain', () => {
    const rich = point(50, 3_000_000_000);
    expect(changeSince([rich], rich, 0).money).toBe(0);
    expect(changeSince(points, present, 0)).toMatchObject({ from: 10, money: -600 });
  });

  it('is unknown for a figure that either end lacks', () => {
    const before = point(1, 5, null, null);
    expect(changeSince([before, present], present, 2)).toMatchObject({
      level: null,
      playMinutes: null,
    });
  });
});

describe('the largest jumps', () => {
  it('ranks gains and losses by size and skips reports that left the money alone', () => {
    expect(largestJumps(points, 0, 5).map(({ money }) => money)).toEqual([-1400, 800]);
  });

  it('leaves out those that ended before the window', () => {
    expect(largestJumps(points, 20, 5)).toMatchObject([{ from: 20, to: 30, playMinutes: 10 }]);
  });
});
