export type CheckStatus = 'loaded' | 'blocked' | 'inconclusive';

/**
 * How one attempt to load the picture ended. `unreachable` is a failure before any answer, which is
 * how every blocker looks. `unusable` has another known cause: an HTTP error, a download that was
 * cut, or a captive portal's page.
 */
export type LoadOutcome = 'loaded' | 'unreachable' | 'unusable' | 'timeout';

/** One attempt, and for an unreachable host whether the control request made right after it succeeded. */
export type Attempt =
  { load: Exclude<LoadOutcome, 'unreachable'> } | { load: 'unreachable'; controlOk: boolean };

export const FAILURES_TO_BLOCK = 8;
export const FAILED_CONTROLS_TO_GIVE_UP = 12;

/** The status after the attempts so far, or null while another attempt is needed. */
export function statusAfter(attempts: readonly Attempt[]): CheckStatus | null {
  if (attempts.some(({ load }) => load === 'loaded')) return 'loaded';

  const unreachable = attempts.filter((attempt) => attempt.load === 'unreachable');
  if (unreachable.length < attempts.length) return 'inconclusive';

  const failures = unreachable.filter(({ controlOk }) => controlOk).length;
  if (unreachable.length - failures >= FAILED_CONTROLS_TO_GIVE_UP) return 'inconclusive';
  return failures >= FAILURES_TO_BLOCK ? 'blocked' : null;
}
