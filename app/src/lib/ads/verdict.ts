export type Verdict = 'loaded' | 'blocked' | 'inconclusive';

/**
 * How one attempt to load the picture ended. `cut` is a failure below HTTP, which is how every
 * blocker looks. `unusable` is a failure with a known innocent cause, such as an HTTP error or
 * a captive portal's page.
 */
export type LoadOutcome = 'loaded' | 'cut' | 'unusable' | 'timeout';

/** One attempt, and for a cut one whether the control request made right after it succeeded. */
export type Round = { load: Exclude<LoadOutcome, 'cut'> } | { load: 'cut'; controlOk: boolean };

export const STRIKES_TO_BLOCK = 8;
export const FAILED_CONTROLS_TO_GIVE_UP = 12;

/** The verdict on the rounds so far, or null while another round is needed. */
export function judge(rounds: readonly Round[]): Verdict | null {
  if (rounds.some(({ load }) => load === 'loaded')) return 'loaded';

  const cuts = rounds.filter((round) => round.load === 'cut');
  if (cuts.length < rounds.length) return 'inconclusive';

  const strikes = cuts.filter(({ controlOk }) => controlOk).length;
  if (cuts.length - strikes >= FAILED_CONTROLS_TO_GIVE_UP) return 'inconclusive';
  return strikes >= STRIKES_TO_BLOCK ? 'blocked' : null;
}
