import { cancelSend } from '@rpg/contract/sends';

import { request } from '../api/client';
import { type Draft, isSame, type Sealed } from './use-draft';

export interface Delivery<Values, Result> {
  /** Makes the call and updates the cache. */
  send: (body: Values & { clientKey: string }) => Promise<Result>;
  /** Applies the edited values to what an earlier send, whose answer was lost, stored as `id`. */
  amend?: (id: string, values: Values) => Promise<Result>;
}

/** An earlier version was stored and cannot be amended, so the member decides about this one. */
export const ALREADY_SENT = Symbol();

/** Sends a draft, after settling any earlier version of it that the server may have. */
export async function deliverDraft<Values extends object, Result>(
  draft: Draft<Values>,
  sealed: Sealed<Values>,
  { send, amend }: Delivery<Values, Result>,
): Promise<Result | typeof ALREADY_SENT> {
  const post = ({ values, clientKey }: Sealed<Values>) => send({ ...values, clientKey });
  const earlier = draft.unsettled();

  if (earlier && earlier.clientKey !== sealed.clientKey) {
    const { id } = await request(cancelSend, { body: { clientKey: earlier.clientKey } });
    if (id !== null) {
      const unchanged = isSame(earlier.values, sealed.values);
      const result = await (unchanged
        ? post(earlier)
        : amend
          ? amend(id, sealed.values)
          : ALREADY_SENT);
      draft.setUnsettled(undefined);
      return result;
    }
  }

  draft.setUnsettled(sealed);
  return post(sealed);
}
