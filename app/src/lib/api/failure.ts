import { msg, t } from '@lingui/core/macro';
import { translate } from '@rpg/contract/phrase';
import type { RefusalBody, RefusalCode } from '@rpg/contract/refusal';

const MESSAGES = {
  offline: msg`No connection. Check your network and try again.`,
  timeout: msg`The server took too long to answer. Try again.`,
  server: msg`The server is having trouble. Try again in a moment.`,
  unreadable: msg`Something other than the server answered. This network may need a sign-in.`,
  outdated: msg`This needs a newer version of the app.`,
  dropped: msg`The request was cancelled.`,
};

/** `unreadable` is typically a captive portal; `dropped` means cancelled, or signed out since. */
type FailureKind = 'refused' | keyof typeof MESSAGES;

/** What every call rejects with. Its message is written for members. */
export class CallFailure extends Error {
  readonly kind: FailureKind;
  readonly refusal: RefusalBody | null;

  constructor(cause: RefusalBody | keyof typeof MESSAGES) {
    super(typeof cause === 'string' ? t(MESSAGES[cause]) : translate(cause, cause.message));
    this.name = 'CallFailure';
    this.kind = typeof cause === 'string' ? cause : 'refused';
    this.refusal = typeof cause === 'string' ? null : cause;
  }
}

export const refusalOf = (error: unknown): RefusalBody | null =>
  error instanceof CallFailure ? error.refusal : null;

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  const refusal = refusalOf(error);
  return refusal !== null && codes.includes(refusal.error);
}

export const isDropped = (error: unknown): boolean =>
  error instanceof CallFailure && error.kind === 'dropped';

/** Whether the very same call may succeed later. */
export const isTemporary = (error: unknown): boolean =>
  refusalOf(error)
    ? isRefusal(error, 'unavailable', 'rate_limited')
    : !(error instanceof CallFailure && ['dropped', 'outdated'].includes(error.kind));

export const failureMessage = (error: unknown): string =>
  error instanceof CallFailure ? error.message : t`Something went wrong. Try again.`;
