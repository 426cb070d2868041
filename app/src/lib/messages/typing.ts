import { announceTyping, TYPING_INTERVAL_MS } from '@rpg/contract/messages';
import { useRef } from 'react';

import { connectionStore, emitCall } from '../socket/connection';
import { createStore, useStore } from '../store';

const SHOWN_MS = 2 * TYPING_INTERVAL_MS;

/** The conversations whose counterpart is typing, each with the timer that ends it. */
const typing = createStore(new Map<string, ReturnType<typeof setTimeout>>());

export function endTyping(conversationId: string): void {
  const timers = new Map(typing.get());
  clearTimeout(timers.get(conversationId));
  if (timers.delete(conversationId)) typing.set(timers);
}

export function noteTyping(conversationId: string): void {
  clearTimeout(typing.get().get(conversationId));
  const timer = setTimeout(() => endTyping(conversationId), SHOWN_MS);
  typing.set(new Map(typing.get()).set(conversationId, timer));
}

export const useIsTyping = (conversationId: string): boolean =>
  useStore(typing).has(conversationId);

/** Returns what to call on each key. The server decides whether the counterpart hears of it. */
export function useTypingSignal(conversationId: string): () => void {
  const sentAt = useRef(0);
  return () => {
    if (Date.now() - sentAt.current < TYPING_INTERVAL_MS) return;
    if (connectionStore.get() !== 'connected') return;
    sentAt.current = Date.now();
    emitCall(announceTyping, { conversationId }).catch(() => undefined);
  };
}
