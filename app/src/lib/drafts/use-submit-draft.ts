import type { RefusalCode } from '@rpg/contract/refusal';
import { useEffect, useRef, useState } from 'react';

import { failureMessage, isRefusal } from '../api/failure';
import { toastFailure } from '../api/toast-failure';
import { dismissToast } from '../toast';
import type { Draft } from './use-draft';

interface Submission<Values, Result> {
  /** Makes the call and updates the cache. */
  send: (body: Values & { clientKey: string }) => Promise<Result>;
  /** For the screen's own next step. Skipped if the screen has closed meanwhile. */
  onSent?: (result: Result) => void;
  /** Refusals that come back as `problem`, to show beside a field, and not as a toast. */
  inline?: RefusalCode[];
}

/** Sends a draft once at a time. Success clears it; failure keeps it and shows the retry toast. */
export function useSubmitDraft<Values extends object, Result>(
  draft: Draft<Values>,
  { send, onSent, inline = [] }: Submission<Values, Result>,
) {
  const [sending, setSending] = useState(false);
  const [refused, setRefused] = useState<{ clientKey: string; message: string } | null>(null);
  const status = useRef({ mounted: false, busy: false, offersRetry: false });

  useEffect(() => {
    const { current } = status;
    current.mounted = true;
    return () => void (current.mounted = false);
  }, []);

  async function submit(): Promise<void> {
    const { current } = status;
    if (current.busy) return;
    if (current.offersRetry) dismissToast();
    Object.assign(current, { busy: true, offersRetry: false });
    setSending(true);
    setRefused(null);

    const { values, clientKey } = draft.seal();
    await send({ ...values, clientKey })
      .then(
        (result) => {
          draft.settle(clientKey);
          if (current.mounted) onSent?.(result);
        },
        (error: unknown) => {
          if (current.mounted && isRefusal(error, ...inline)) {
            return setRefused({ clientKey, message: failureMessage(error) });
          }
          current.offersRetry = true;
          toastFailure(error, () => draft.isHeld() && void submit());
        },
      )
      .finally(() => {
        current.busy = false;
        setSending(false);
      });
  }

  const problem = refused && refused.clientKey === draft.clientKey ? refused.message : null;
  return { submit, sending, problem };
}
