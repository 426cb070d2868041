import fc from 'fast-check';

import { FAILED_CONTROLS_TO_GIVE_UP, judge, STRIKES_TO_BLOCK } from '../verdict';

const strike = { load: 'cut', controlOk: true };
const outage = { load: 'cut', controlOk: false };
const times = (count, round) => Array(count).fill(round);
const anyRounds = fc.array(
  fc.constantFrom(strike, strike, strike, outage, { load: 'timeout' }, { load: 'unusable' }),
  { maxLength: 20 },
);

describe('the verdict on an ad', () => {
  it('is blocked only after repeated cuts while the control request succeeds', () => {
    expect(judge(times(STRIKES_TO_BLOCK - 1, strike))).toBeNull();
    expect(judge(times(STRIKES_TO_BLOCK, strike))).toBe('blocked');
  });

  it('does not count a cut during which our API was unreachable too', () => {
    expect(judge([...times(STRIKES_TO_BLOCK - 1, strike), outage])).toBeNull();
    expect(judge([outage, ...times(STRIKES_TO_BLOCK, strike)])).toBe('blocked');
  });

  it('is inconclusive when offline', () => {
    expect(judge(times(FAILED_CONTROLS_TO_GIVE_UP, outage))).toBe('inconclusive');
  });

  it.each(['timeout', 'unusable'])('is inconclusive after one %s load, whatever else', (load) => {
    expect(judge([...times(STRIKES_TO_BLOCK, strike), { load }])).toBe('inconclusive');
  });

  it('is loaded as soon as the picture arrives once', () => {
    fc.assert(
      fc.property(anyRounds, (rounds) => judge([...rounds, { load: 'loaded' }]) === 'loaded'),
      { seed: 4 },
    );
  });

  it('is always reached within a bounded number of rounds', () => {
    const most = STRIKES_TO_BLOCK + FAILED_CONTROLS_TO_GIVE_UP - 1;
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(strike, outage), { minLength: most, maxLength: most }),
        (rounds) => judge(rounds) !== null,
      ),
      { seed: 4 },
    );
  });
});
