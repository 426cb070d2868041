import { blockChat, unblockChat } from '@rpg/contract/chat';
import { type PublicWriting, setPostHidden } from '@rpg/contract/moderation';
import { closeCase, type ReportCase } from '@rpg/contract/reports';
import { type Mute, revokeMute, revokeSweep, type Sweep } from '@rpg/contract/sanctions';
import { useMutation } from '@tanstack/react-query';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { emitCall } from '../socket/connection';
import { showToast } from '../toast';
import { countOf, HIDING_WORDS, SUBJECT_NOUNS } from './labels';
import { refreshModeration } from './refresh';

/** Moderation that takes one tap, and is safe to repeat. */
export interface Deed {
  run: () => Promise<unknown>;
  done: string;
}

export const toggleHidden = ({ kind, id, hidden }: PublicWriting): Deed => ({
  run: () =>
    kind === 'chat'
      ? emitCall(hidden ? unblockChat : blockChat, { id })
      : request(setPostHidden, { params: { id }, body: { hidden: !hidden } }),
  done: `${HIDING_WORDS[kind][hidden ? 'restored' : 'hidden']}: one ${SUBJECT_NOUNS[kind]}.`,
});

export const liftMute = ({ id }: Mute): Deed => ({
  run: () => request(revokeMute, { params: { id } }),
  done: 'The mute is lifted.',
});

export const undoSweep = ({ id, kind, count }: Sweep): Deed => ({
  run: () => request(revokeSweep, { params: { id } }),
  done: `${HIDING_WORDS[kind].restored}: ${countOf(count, kind)}.`,
});

export const dismissCase = ({ id }: ReportCase): Deed => ({
  run: () => request(closeCase, { params: { id }, body: { clientKey: `dismiss:${id}` } }),
  done: 'Report closed.',
});

/** Busy until the screen shows the result. */
export function useDeed({ run, done }: Deed) {
  const { mutate, isPending } = useMutation({
    mutationFn: (deed: Deed) => deed.run(),
    onSuccess: (_, deed) => showToast(deed.done, { tone: 'success' }),
    onError: (error, deed): void => toastFailure(error, () => mutate(deed)),
    onSettled: (_, error) => (error ? void refreshModeration() : refreshModeration()),
  });
  return { onPress: () => mutate({ run, done }), busy: isPending };
}
