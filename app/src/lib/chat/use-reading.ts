import type { Channel } from '@rpg/contract/chat';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppInFront } from '../use-app-in-front';
import { useConnection } from '../socket/hooks';
import { chatboxOf, chatStates } from './chatboxes';
import type { ChatChange } from './history';
import { queueMark, sendMarksNow } from './read-marks';
import { countOf } from './unread';
import { useChatboxState } from './use-chatbox-state';

/** Where the member had stopped reading, and how much had come since. */
export interface Missed {
  afterId: string;
  count: number;
}

function markRead(channel: Channel, throughId: string): void {
  chatStates.apply({ kind: 'read', channel, throughId });
  queueMark(channel, throughId);
}

/**
 * Marks a chatbox as read through `newestId` while the member can see it. What came while they
 * could not is answered until they leave the screen.
 */
export function useReading(channel: Channel, newestId: string | undefined, atEnd: boolean) {
  const { data: state, isFetching } = useChatboxState(channel);
  const focused = useIsFocused();
  const inFront = useAppInFront();
  const upToDate = useConnection() === 'connected' && !!state && !isFetching;
  const watching = focused && inFront && atEnd && upToDate && !!newestId;

  const [wasWatching, setWasWatching] = useState(false);
  if (wasWatching !== watching) setWasWatching(watching);
  const [missed, setMissed] = useState<Missed>();
  const count = countOf(state?.unread);
  const afterId = state?.readThroughId ?? '0';
  if (!focused) {
    if (missed) setMissed(undefined);
  } else if (!(watching && wasWatching) && count > 0) {
    if (missed?.afterId !== afterId || missed.count !== count) setMissed({ afterId, count });
  }

  const throughId = watching && Number(newestId) > Number(afterId) ? newestId : undefined;
  useEffect(() => void (throughId && markRead(channel, throughId)), [channel, throughId]);
  // Before it is drawn, or each message would draw the screen and the counts twice.
  useEffect(() => {
    if (!watching) return;
    const { listeners } = chatboxOf(channel);
    function markOnArrival(change: ChatChange): void {
      if (change.kind === 'arrived') markRead(channel, change.messages.at(-1)!.id);
    }
    listeners.add(markOnArrival);
    return () => void listeners.delete(markOnArrival);
  }, [channel, watching]);
  useEffect(() => (focused && inFront ? sendMarksNow : undefined), [focused, inFront]);

  return { state, missed, unreadCount: count };
}
