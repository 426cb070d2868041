import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { collectBans } from '../bans';
import { flagOf, timeOf } from '../cells';

const HOUR = 3_600_000;

describe('a cell', () => {
  it.each([
    0,
    -1,
    null,
    '',
    '0000-00-00',
    '0000-00-00 00:00:00',
    2147483647,
    '4294967295',
    '9999-12-31',
  ])('holds no time when it is %j', (cell) => expect(timeOf(cell, HOUR)).toBeNull());

  it("is read on the database's clock when it is a date, and as UTC when it is seconds", () => {
    expect(timeOf('2027-01-31 18:00:00.000000', 2 * HOUR)).toBe('2027-01-31T16:00:00.000Z');
    expect(timeOf('1700000000', 2 * HOUR)).toBe('2023-11-14T22:13:20.000Z');
  });

  it('is a false flag when it is a zero BIT, DECIMAL or binary text', () => {
    expect(
      [Buffer.from([0]), Buffer.from('0'), Buffer.from('no'), '0.00', null, -1].filter(flagOf),
    ).toEqual([]);
    expect([Buffer.from([1]), Buffer.from('1'), '0.5', 3].every(flagOf)).toBe(true);
  });
});

it('keeps the ban in force that ends last, whatever the order of the rows', () => {
  const now = 1_800_000_000;
  const row = fc.record({
    account_id: fc.constant(1),
    reason: fc.constantFrom(null, 'a', 'b'),
    ends_at: fc.constantFrom(0, now - 1, now, now + 1, now + 2),
  });
  const banOf = (rows) => {
    const bans = new Map();
    collectBans(bans, rows, now * 1000, 0);
    return bans.get('1');
  };
  const holds = fc.property(fc.array(row), (rows) => {
    const last = Math.max(...rows.map(({ ends_at }) => ends_at || Infinity));
    expect(banOf(rows)?.until).toBe(last > now ? timeOf(last, 0) : undefined);
    expect(banOf(rows.toReversed())).toEqual(banOf(rows));
  });
  fc.assert(holds, { seed: 7 });
});
