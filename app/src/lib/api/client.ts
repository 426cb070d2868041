import type { Answer, CallInput, HttpCall } from '@rpg/contract/call';
import { translate } from '@rpg/contract/phrase';
import type { RefusalBody } from '@rpg/contract/refusal';
import { type Grant, readMe, renewSession, startSession } from '@rpg/contract/session';

import { joinRepeat } from '../double-tap';
import {
  acceptGrant,
  endByRefusal,
  restoreSession,
  updateMe,
  updateToken,
} from '../session/lifecycle';
import { activeSession, updateNotice } from '../session/state';
import { isRenewalDue } from '../session/token';
import { CallFailure, refusalOf } from './failure';
import { serverNow } from './server-clock';
import { type Exchange, exchange } from './transport';

type OptionalParts<Input> = {
  [Part in keyof Input]: Record<never, never> extends Input[Part] ? Part : never;
}[keyof Input];

/** A call's `params`, `query` and `body`. A part with no required field may be left out. */
export type RequestInput<C extends HttpCall> = Omit<CallInput<C>, OptionalParts<CallInput<C>>> &
  Partial<CallInput<C>>;

type RequestArguments<C extends HttpCall> =
  Record<never, never> extends RequestInput<C>
    ? [input?: RequestInput<C>]
    : [input: RequestInput<C>];

/** Makes a call of the contract, and rejects with a `CallFailure`. Works outside React too. */
export const request = <C extends HttpCall>(
  call: C,
  ...[input]: RequestArguments<C>
): Promise<Answer<C>> => untypedRequest(call, input as Exchange | undefined);

/** For generic helpers that have already checked their input's type. */
export async function untypedRequest<C extends HttpCall>(
  call: C,
  input: Exchange = {},
): Promise<Answer<C>> {
  if (call.access === 'build') return exchange(call, input).catch(applyAndRethrow);

  if (!activeSession()) await restoreSession();
  const session = activeSession();
  if (!session) throw new CallFailure('dropped');

  const { token, lifetime } = session;
  const send = () => exchange(call, { ...input, token, signal: lifetime.signal });
  const sending =
    call.method === 'GET'
      ? send()
      : joinRepeat(JSON.stringify([token, call.method, call.path, input]), send);
  const answer = await sending
    .finally(() => {
      if (lifetime.signal.aborted) throw new CallFailure('dropped');
    })
    .catch(applyAndRethrow);
  renewIfDue();
  return answer;
}

function applyAndRethrow(error: unknown): never {
  const refusal = refusalOf(error);
  if (refusal) applyRefusal(refusal);
  throw error;
}

/** Applies what a refusal says about the build, the session or the member. */
export function applyRefusal(refusal: RefusalBody): void {
  switch (refusal.error) {
    case 'unauthorized':
    case 'banned':
      return void endByRefusal(refusal);
    case 'update_required':
      return updateNotice.set(translate(refusal, refusal.message));
    case 'adblock':
      return updateMe({ adLocked: true });
    case 'muted':
    case 'forbidden':
      return void refreshMe();
  }
}

export async function signIn(credentials: CallInput<typeof startSession>['body']): Promise<void> {
  await restoreSession();
  const grant: Grant = await request(startSession, { body: credentials });
  await acceptGrant(grant);
}

let refreshing: Promise<void> | null = null;

/** Asks the server who the member is now. A failure leaves what is known in place. */
export function refreshMe(): Promise<void> {
  refreshing ??= fetchMe()
    .catch(() => undefined)
    .finally(() => (refreshing = null));
  return refreshing;
}

async function fetchMe(): Promise<void> {
  const before = activeSession()?.me;
  const me = await request(readMe);
  // An event that arrived meanwhile may be newer than this answer.
  if (activeSession()?.me !== before) return fetchMe();
  updateMe(me);
}

let renewing = false;

/** A failed renewal is tried again after the next answer. */
export function renewIfDue(): void {
  const session = activeSession();
  if (renewing || !session || !isRenewalDue(session.token, session.me.role, serverNow())) return;
  renewing = true;
  void request(renewSession)
    .then((grant) => updateToken(grant.token))
    .catch(() => undefined)
    .finally(() => (renewing = false));
}
