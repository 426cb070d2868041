import fc from 'fast-check';
import { expect, it } from 'vitest';

import { toIso } from '../clock';

it('writes every time exactly as Date does', () => {
  const anyTime = fc.oneof(
    fc.date({ noInvalidDate: true }),
    fc.date({ noInvalidDate: true, min: new Date('0990-01-01'), max: new Date('9999-12-31') }),
  );
  fc.assert(
    fc.property(anyTime, (date) => toIso(date.getTime()) === date.toISOString()),
    { seed: 1, numRuns: 2000 },
  );
  expect(() => toIso(NaN)).toThrow(RangeError);
});
