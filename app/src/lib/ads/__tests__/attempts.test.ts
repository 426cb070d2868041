import fc from 'fast-check';

import { FAILED_CONTROLS_TO_GIVE_UP, statusAfter, FAILURES_TO_BLOCK } from '../attempts';

const failure = { load: 'unreachable', controlOk: true };
const outage = { load: 'unreachable', controlOk: false };
const times = (count, attempt) => Array(count).fill(attempt);
const anyAttempts = fc.array(
  fc.constantFrom(failure, failure, failure, outage, { load: 'timeout' }, { load: 'unusable' }),
  { maxLength: 20 },
);

describe('the status of a check', () => {
  it('is blocked only after repeated failures while the control request succeeds', () => {
    expect(statusAfter(times(FAILURES_TO_BLOCK - 1, failure))).toBeNull();
    expect(statusAfter(times(FAILURES_TO_BLOCK, failure))).toBe('blocked');
  });

  it('does not count a failure during which our API was unreachable too', () => {
    expect(statusAfter([...times(FAILURES_TO_BLOCK - 1, failure), outage])).toBeNull();
    expect(statusAfter([outage, ...times(FAILURES_TO_BLOCK, failure)])).toBe('blocked');
  });

  it('is inconclusive when offline', () => {
    expect(statusAfter(times(FAILED_CONTROLS_TO_GIVE_UP, outage))).toBe('inconclusive');
  });

  it.each(['timeout', 'unusable'])('is inconclusive after one %s load, whatever else', (load) => {
    expect(statusAfter([...times(FAILURES_TO_BLOCK, failure), { load }])).toBe('inconclusive');
  });

  it('is loaded as soon as the picture arrives once', () => {
    fc.assert(
      fc.property(
        anyAttempts,
        (attempts) => statusAfter([...attempts, { load: 'loaded' }]) === 'loaded',
      ),
      { seed: 4 },
    );
  });

  it('is always reached within a bounded number of attempts', () => {
    const most = FAILURES_TO_BLOCK + FAILED_CONTROLS_TO_GIVE_UP - 1;
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(failure, outage), { minLength: most, maxLength: most }),
        (attempts) => statusAfter(attempts) !== null,
      ),
      { seed: 4 },
    );
  });
});
