import {
  type Channel,
  CHATBOX_READERS,
  chatArrived,
  chatBlocked,
  chatModeratedInBulk,
  chatRestored,
} from '@rpg/contract/chat';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useCan, useMeets } from '../session/use-me';
import { useOnConnect, useServerEvent } from '../socket/hooks';
import { chatboxes } from './chatboxes';

/** Once a chatbox has been read it is kept true, so blocked text goes while it is closed too. */
function useKeptFresh(channel: Channel): void {
  const allowed = useMeets(CHATBOX_READERS[channel]);
  const { options, catchUp } = chatboxes[channel];
  useQuery({
    ...options,
    enabled: ({ state }) => allowed && state.data !== undefined,
    notifyOnChangeProps: [],
  });
  useOnConnect(catchUp);
}

export function useChatSync(): void {
  const moderates = useCan('moderate');
  useKeptFresh('public');
  useKeptFresh('admin');

  // A new moderator may read what was withheld until now.
  const moderated = useRef(moderates);
  useEffect(() => {
    if (moderates && !moderated.current) void chatboxes.public.catchUp();
    moderated.current = moderates;
  }, [moderates]);

  useServerEvent(chatArrived, (messages) => {
    const channel = messages[0]?.channel;
    if (channel) chatboxes[channel].apply({ kind: 'arrived', messages });
  });
  useServerEvent(chatBlocked, (block) =>
    chatboxes[block.channel].apply({ kind: 'blocked', block }),
  );
  useServerEvent(chatRestored, (message) =>
    chatboxes[message.channel].apply({ kind: 'restored', message }),
  );
  useServerEvent(chatModeratedInBulk, ({ channel, ids, blocked, spreadMs, ...blocker }) => {
    const { apply, catchUp } = chatboxes[channel];
    if (blocked) ids.forEach((id) => apply({ kind: 'blocked', block: { id, ...blocker } }));
    else setTimeout(() => void catchUp(), Math.random() * spreadMs);
  });
}
