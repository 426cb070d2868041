import {
  chatArrived,
  chatBlocked,
  chatModeratedInBulk,
  chatRestored,
  listChat,
} from '@rpg/contract/chat';
import { chatboxChanged, chatRead, listChatboxes, onlineChanged } from '@rpg/contract/chatboxes';
import { ignoredChanged } from '@rpg/contract/ignores';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { useIgnored } from '../ignores/use-ignored';
import { eraseOutbox } from '../messaging/outbox-store';
import { refresh, refreshCalls } from '../query/refresh';
import { callKey } from '../query/options';
import { useMe } from '../session/use-me';
import { useOnConnect, useServerEvent } from '../socket/hooks';
import { applyChange, channelsOf, chatboxOf, chatStates, chatStatesQuery } from './chatboxes';
import { sendMarksNow } from './read-marks';

/** Once a chatbox has been read it is kept true, so blocked text goes while it is closed too. */
function useKeptFresh(): void {
  const me = useMe();
  const channels = useMemo(() => channelsOf(me), [me]);
  useQueries({
    queries: channels.map((channel) => ({
      ...chatboxOf(channel).options,
      enabled: ({ state }: { state: { data: unknown } }) => state.data !== undefined,
      notifyOnChangeProps: [],
    })),
  });
  useQuery({ ...chatStatesQuery, notifyOnChangeProps: [] });
  useEffect(() => chatStates.stop, []);
  useOnConnect(() => {
    sendMarksNow();
    return refreshCalls(listChat, listChatboxes);
  });

  // New rights may open what was withheld until now, and lost ones take the drafts along.
  const before = useRef({ channels, permissions: me.permissions });
  useEffect(() => {
    const was = before.current;
    before.current = { channels, permissions: me.permissions };
    const lost = was.channels.filter((channel) => !channels.includes(channel));
    lost.forEach((channel) => eraseOutbox(chatboxOf(channel).outbox));
    if (was.permissions !== me.permissions) void refreshCalls(listChat);
    if (was.channels.join('\n') !== channels.join('\n')) void chatStates.catchUp();
  }, [channels, me.permissions]);
}

export function useChatSync(): void {
  useKeptFresh();
  // The counts leave out ignored members.
  useIgnored();
  useServerEvent(ignoredChanged, chatStates.catchUp);

  useServerEvent(chatArrived, (messages) => {
    const channel = messages[0]?.channel;
    if (channel) applyChange(channel, { kind: 'arrived', messages });
  });
  useServerEvent(chatBlocked, (block) => applyChange(block.channel, { kind: 'blocked', block }));
  useServerEvent(chatRestored, (message) =>
    applyChange(message.channel, { kind: 'restored', message }),
  );
  useServerEvent(chatModeratedInBulk, ({ channel, ids, blocked, spreadMs, ...blocker }) => {
    if (blocked) {
      ids.forEach((id) => applyChange(channel, { kind: 'blocked', block: { id, ...blocker } }));
      return;
    }
    setTimeout(() => {
      void refresh([...callKey(listChat), channel]);
      void chatStates.catchUp();
    }, Math.random() * spreadMs);
  });

  useServerEvent(chatRead, (mark) => chatStates.apply({ kind: 'read', ...mark }));
  useServerEvent(chatboxChanged, (values) =>
    chatStates.apply({ kind: 'settled', channel: values.channel, values }),
  );
  useServerEvent(onlineChanged, (values) =>
    chatStates.apply({ kind: 'settled', channel: values.channel, values }),
  );
}
