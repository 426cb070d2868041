import { blockChat, unblockChat } from '@rpg/contract/chat';
import { type PublicContent, setPostHidden } from '@rpg/contract/moderation';
import { closeReport, type Report } from '@rpg/contract/reports';
import {
  type Mute,
  revokeMute,
  revokeBulkRemoval,
  type BulkRemoval,
} from '@rpg/contract/sanctions';
import { useMutation } from '@tanstack/react-query';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { emitCall } from '../socket/connection';
import { showToast } from '../toast';
import { countOf, HIDING_WORDS, SUBJECT_NOUNS } from './labels';
import { refreshModeration } from './refresh';

/** Moderation that takes one tap, and is safe to repeat. */
export interface ModerationAction {
  run: () => Promise<unknown>;
  done: string;
}

export const toggleHidden = ({ kind, id, hidden }: PublicContent): ModerationAction => ({
  run: () =>
    kind === 'chat'
      ? emitCall(hidden ? unblockChat : blockChat, { id })
      : request(setPostHidden, { params: { id }, body: { hidden: !hidden } }),
  done: `${HIDING_WORDS[kind][hidden ? 'restored' : 'hidden']}: one ${SUBJECT_NOUNS[kind]}.`,
});

export const liftMute = ({ id }: Mute): ModerationAction => ({
  run: () => request(revokeMute, { params: { id } }),
  done: 'The mute is lifted.',
});

export const undoBulkRemoval = ({ id, kind, count }: BulkRemoval): ModerationAction => ({
  run: () => request(revokeBulkRemoval, { params: { id } }),
  done: `${HIDING_WORDS[kind].restored}: ${countOf(count, kind)}.`,
});

export const dismissReport = ({ id }: Report): ModerationAction => ({
  run: () => request(closeReport, { params: { id }, body: { clientKey: `dismiss:${id}` } }),
  done: 'Report closed.',
});

/** Busy until the screen shows the result. */
export function useModerationAction({ run, done }: ModerationAction) {
  const { mutate, isPending } = useMutation({
    mutationFn: (action: ModerationAction) => action.run(),
    onSuccess: (_, action) => showToast(action.done, { tone: 'success' }),
    onError: (error, action): void => toastFailure(error, () => mutate(action)),
    onSettled: (_, error) => (error ? void refreshModeration() : refreshModeration()),
  });
  return { onPress: () => mutate({ run, done }), busy: isPending };
}
