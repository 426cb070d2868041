import { markConversationRead, type PrivateMessage } from '@rpg/contract/messages';
import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { request } from '../api/client';
import { useMe } from '../session/use-me';
import { useConnection } from '../socket/hooks';
import { storeReadMark } from './cache';

const useAppInFront = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Marks these messages, newest first, as read, but only while a member can be looking at them. */
export function useReadMark(
  conversationId: string,
  messages: PrivateMessage[],
  inView: boolean,
): void {
  const readerId = useMe().id;
  const visible = useAppInFront() && inView;
  const connection = useConnection();
  const throughId = messages.find(({ senderId, read }) => senderId !== readerId && !read)?.id;

  useFocusEffect(
    useCallback(() => {
      if (!throughId || !visible || connection === 'offline') return;
      request(markConversationRead, { params: { id: conversationId }, body: { throughId } }).then(
        () => storeReadMark({ conversationId, readerId, throughId }),
        // They stay unread, and the next connection, message or visit marks them.
        () => undefined,
      );
    }, [conversationId, readerId, throughId, visible, connection]),
  );
}
