import fc from 'fast-check';

import { timeLabel } from '../axis';
import { describeChart } from '../describe';
import { chartGeometry, heldAcross, nearestPoint, PLOT_INSET } from '../geometry';

const frame = { from: 0, to: 100, width: 146, height: 112, curve: 'step' } as const;
const series = (...pairs) => pairs.map(([at, value]) => ({ at, value }));

describe('chart geometry', () => {
  it('holds a value until the next point when drawing steps', () => {
    const { line } = chartGeometry(series([0, 0], [50, 100], [100, 100]), frame);
    expect(line).toBe('M40,106L90,106L90,6L140,6L140,6');
  });

  it('leaves a gap where a value is unknown', () => {
    const points = series([0, 1], [20, 2], [40, null], [60, 3], [100, 4]);
    const { line, placed } = chartGeometry(points, { ...frame, curve: 'linear' });
    expect(line.match(/M/g)).toHaveLength(2);
    expect(placed).toHaveLength(4);
  });

  it('labels no half levels', () => {
    const { valueTicks } = chartGeometry(series([0, 7], [100, 8]), frame);
    expect(valueTicks.map(({ value }) => value)).toEqual([7, 8]);
  });

  it('keeps any money, flat, huge or negative, inside the plot', () => {
    fc.assert(
      fc.property(fc.array(fc.maxSafeInteger(), { minLength: 1, maxLength: 100 }), (values) => {
        const points = values.map((value, at) => ({ at, value }));
        const { placed, line } = chartGeometry(points, frame);
        expect(line).not.toContain('NaN');
        for (const { y } of placed) {
          expect(Math.abs(y - frame.height / 2)).toBeLessThan(frame.height / 2 - PLOT_INSET + 0.01);
        }
      }),
      { seed: 3 },
    );
  });

  it('has at least two different time labels at any range, on a small phone too', () => {
    const spans = fc.double({ min: 0, max: 4.5, noNaN: true }).map((power) => 10 ** power);
    const ends = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
    const hours = fc.oneof(
      spans,
      fc.integer({ min: 1, max: 30_000 }),
      fc.integer({ min: 24, max: 240 }),
    );
    fc.assert(
      fc.property(ends, hours, fc.integer({ min: 256, max: 460 }), (to, length, width) => {
        const span = Math.round(length * 3_600_000);
        const { timeTicks } = chartGeometry([], { ...frame, from: to - span, to, width });
        const labels = timeTicks.map(({ at }) => timeLabel(at, span));
        expect(new Set(labels).size).toBeGreaterThanOrEqual(2);
      }),
      { seed: 3, numRuns: 2000 },
    );
  });

  it('reads out the point nearest to a touch, also beyond the edges', () => {
    const { placed } = chartGeometry(series([0, 1], [50, 2], [100, 3]), frame);
    expect([-40, 95, 500].map((x) => nearestPoint(placed, x).value)).toEqual([1, 2, 3]);
    expect(nearestPoint([], 10)).toBeUndefined();
  });
});

describe('values held across a span', () => {
  it('start from the last value before it and reach its end', () => {
    const points = series([1, 5], [8, 6], [15, 7]);
    expect(heldAcross(points, 10, 20)).toEqual(series([10, 6], [15, 7], [20, 7]));
  });

  it('invent nothing before the first sighting', () => {
    expect(heldAcross(series([15, 7]), 10, 20)).toEqual(series([15, 7], [20, 7]));
  });
});

describe("a chart's text alternative", () => {
  it.each([
    [[], 'No figures for this period.'],
    [[4, null, 4], 'Steady at 4.'],
    [[1, 2, 3], 'Rose from 1 to 3.'],
    [[5, 9, -2, 3], 'Fell from 5 to 3. Lowest -2. Highest 9.'],
    [[5, 9, 5], 'Began and ended at 5. Highest 9.'],
  ])('tells %j as "%s"', (values, text) => {
    const points = values.map((value, at) => ({ at, value }));
    expect(describeChart(points, String)).toBe(text);
  });
});
