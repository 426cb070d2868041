import { t } from '@lingui/core/macro';
import type { RefusalCode } from '@rpg/contract/refusal';
import { useEffect, useRef, useState } from 'react';

import { failureMessage, isRefusal } from '../api/failure';
import { toastFailure } from '../api/toast-failure';
import { showToast, withdrawRetry } from '../toast';
import { ALREADY_SENT, deliverDraft, type Delivery } from './deliver-draft';
import type { Draft } from './use-draft';

export interface Submission<Values, Result> extends Delivery<Values, Result> {
  /** For the screen's own next step. Skipped if the screen has closed meanwhile. */
  onSent?: (result: Result) => void;
  /** Refusals that come back as `problem`, to show beside a field, and not as a toast. */
  inline?: RefusalCode[];
}

/** Sends a draft once at a time. Success clears it; failure keeps it and shows the retry toast. */
export function useSubmitDraft<Values extends object, Result>(
  draft: Draft<Values>,
  { send, amend, onSent, inline = [] }: Submission<Values, Result>,
) {
  const [sending, setSending] = useState(false);
  const [refused, setRefused] = useState<{ clientKey: string; message: string } | null>(null);
  const status = useRef({ mounted: false, busy: false, failedKey: null as string | null });

  useEffect(() => {
    const { current } = status;
    current.mounted = true;
    return () => void (current.mounted = false);
  }, []);

  // An edit withdraws Retry, which would skip the form's checks and questions.
  useEffect(() => {
    const { current } = status;
    if (!current.failedKey || current.failedKey === draft.clientKey) return;
    withdrawRetry(current.failedKey);
    current.failedKey = null;
  }, [draft.clientKey]);

  async function submit(): Promise<void> {
    const { current } = status;
    if (current.busy) return;
    if (current.failedKey) withdrawRetry(current.failedKey);
    Object.assign(current, { busy: true, failedKey: null });
    setSending(true);
    setRefused(null);

    const sealed = draft.seal();
    const { clientKey } = sealed;
    const canRetry = () => draft.heldKey() === clientKey;
    await deliverDraft(draft, sealed, { send, amend })
      .then(
        (result) => {
          if (result === ALREADY_SENT) {
            return showToast(
              t`This was sent before you changed it. Send again to add the new version.`,
            );
          }
          draft.settle(clientKey);
          if (current.mounted) onSent?.(result);
        },
        (error: unknown) => {
          if (current.mounted && isRefusal(error, ...inline)) {
            return setRefused({ clientKey, message: failureMessage(error) });
          }
          if (!canRetry()) return toastFailure(error);
          current.failedKey = clientKey;
          toastFailure(error, () => canRetry() && void submit(), clientKey);
        },
      )
      .finally(() => {
        current.busy = false;
        setSending(false);
      });
  }

  const problem = refused && refused.clientKey === draft.clientKey ? refused.message : null;
  return { submit, sending, problem, clearProblem: () => setRefused(null) };
}
