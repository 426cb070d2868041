import { t } from '@lingui/core/macro';
import { blockChat, unblockChat } from '@rpg/contract/chat';
import { type PublicContent, setPostHidden } from '@rpg/contract/moderation';
import { closeReport, reopenReport, type Report } from '@rpg/contract/reports';
import {
  type BulkRemoval,
  type Mute,
  revokeBulkRemoval,
  revokeMute,
} from '@rpg/contract/sanctions';
import { useMutation } from '@tanstack/react-query';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { newClientKey } from '../drafts/client-key';
import { emitCall } from '../socket/connection';
import { showToast } from '../toast';
import { wordsFor } from './labels';
import { refreshModeration } from './refresh';

/** Moderation that takes one tap. A retry gets the same key, so it is safe to repeat. */
export interface ModerationAction {
  run: (clientKey: string) => Promise<unknown>;
  done: string;
}

export const toggleHidden = ({ kind, id, hidden }: PublicContent): ModerationAction => ({
  run: () =>
    kind === 'chat'
      ? emitCall(hidden ? unblockChat : blockChat, { id })
      : request(setPostHidden, { params: { id }, body: { hidden: !hidden } }),
  done: hidden ? wordsFor(kind).restored : wordsFor(kind).hiddenCount(1),
});

export const liftMute = ({ id }: Mute): ModerationAction => ({
  run: () => request(revokeMute, { params: { id } }),
  done: t`The mute is lifted.`,
});

export const undoBulkRemoval = ({ id }: BulkRemoval): ModerationAction => ({
  run: () => request(revokeBulkRemoval, { params: { id } }),
  done: t`The bulk removal is undone.`,
});

export const dismissReport = ({ id }: Report): ModerationAction => ({
  run: (clientKey) => request(closeReport, { params: { id }, body: { clientKey } }),
  done: t`Report closed. You can reopen it under Closed.`,
});

export const undoClosing = ({ id }: Report): ModerationAction => ({
  run: () => request(reopenReport, { params: { id } }),
  done: t`The report is open again.`,
});

/** Busy until the screen shows the result. */
export function useModerationAction(action: ModerationAction) {
  const { mutate, isPending } = useMutation({
    mutationFn: ({ run, clientKey }: ModerationAction & { clientKey: string }) => run(clientKey),
    onSuccess: (_, { done }) => showToast(done, { tone: 'success' }),
    onError: (error, attempt): void => toastFailure(error, () => mutate(attempt)),
    onSettled: (_, error) => (error ? void refreshModeration() : refreshModeration()),
  });
  return { onPress: () => mutate({ ...action, clientKey: newClientKey() }), busy: isPending };
}
