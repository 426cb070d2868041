import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';

import { draftStore } from '../drafts/store';
import { useOnConnect } from '../socket/hooks';
import { withdrawRetry } from '../toast';
import { clearStored, type Outbox, reopen } from './outbox';
import { composedOf, outgoingOf, putComposed } from './outbox-store';
import { type Outgoing, seenKeys } from './outgoing';

/** How long an answer may trail its event before the server is asked about the message. */
const ANSWER_GRACE_MS = 2000;

/** The outgoing messages to draw under `ownMessages`. Those found to be stored clear themselves. */
export function useOutgoing(
  outbox: Outbox,
  ownMessages: readonly { id: string; text: string }[],
): Outgoing[] {
  // As text, so that typing in the composer does not redraw the list.
  const saved = useSyncExternalStore(draftStore.subscribe, () =>
    JSON.stringify(outgoingOf(outbox)),
  );
  const outgoing = useMemo(() => JSON.parse(saved) as Outgoing[], [saved]);
  const seen = seenKeys(outgoing, ownMessages).join(' ');
  const isSeen = ({ clientKey }: Outgoing) => seen.split(' ').includes(clientKey);

  const open = useEffectEvent(() => reopen(outbox));
  useEffect(() => open(), [outbox.draftName]);

  const clearFailed = useEffectEvent(() => void clearStored(outbox));
  const ownNewestId = ownMessages[0]?.id;
  useEffect(() => clearFailed(), [ownNewestId]);
  useOnConnect(() => clearStored(outbox));

  const clearSeen = useEffectEvent(() => void clearStored(outbox, outgoing.filter(isSeen)));
  useEffect(() => {
    if (!seen) return;
    const timer = setTimeout(() => clearSeen(), ANSWER_GRACE_MS);
    return () => clearTimeout(timer);
  }, [seen]);

  return useMemo(
    () =>
      outgoing.filter(({ failed, clientKey }) => failed || !seen.split(' ').includes(clientKey)),
    [outgoing, seen],
  );
}

export function useComposerText(outbox: Outbox) {
  const text = useSyncExternalStore(draftStore.subscribe, () => composedOf(outbox)?.text ?? '');

  function type(typed: string): void {
    const { returned, text: before, clientKey, replyToId } = composedOf(outbox) ?? {};
    if (typed === before) return;
    // Retry would send the words that have just been changed.
    if (returned && !typed.startsWith(returned.text)) withdrawRetry(returned.clientKey);
    if (clientKey && clientKey !== returned?.clientKey) withdrawRetry(clientKey);
    putComposed(outbox, { text: typed, replyToId, returned });
  }

  return { text, type };
}

export const useReplyToId = (outbox: Outbox): string | undefined =>
  useSyncExternalStore(draftStore.subscribe, () => composedOf(outbox)?.replyToId);

/** Makes the composer's text a reply to this message, or to none. */
export function setReplyTo(outbox: Outbox, replyToId: string | undefined): void {
  const { text, returned, clientKey, replyToId: before } = composedOf(outbox) ?? {};
  if (replyToId === before) return;
  if (clientKey) withdrawRetry(clientKey);
  putComposed(outbox, { text, replyToId, returned });
}
