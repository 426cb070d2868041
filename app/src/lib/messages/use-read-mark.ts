import type { PrivateMessage } from '@rpg/contract/messages';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useMe } from '../session/use-me';
import { useAppInFront } from '../use-app-in-front';
import { markRead } from './read-marks';

/** Marks these messages, newest first, as read, but only while a member can be looking at them. */
export function useReadMark(
  conversationId: string,
  messages: PrivateMessage[],
  inView: boolean,
): void {
  const readerId = useMe().id;
  const visible = useAppInFront() && inView;
  const { id, sequence } =
    messages.find(({ senderId, read }) => senderId !== readerId && !read) ?? {};

  useFocusEffect(
    useCallback(() => {
      if (id && sequence && visible) markRead(conversationId, id, sequence);
    }, [conversationId, id, sequence, visible]),
  );
}
