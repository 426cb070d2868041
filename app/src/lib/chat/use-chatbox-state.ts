import type { Channel } from '@rpg/contract/chat';
import type { ChatboxState } from '@rpg/contract/chatboxes';
import { useQuery } from '@tanstack/react-query';

import { chatStatesQuery } from './chatboxes';
import { countOf } from './unread';

const stateIn = (states: ChatboxState[], channel: Channel) =>
  states.find((state) => state.channel === channel);

export const useChatboxState = (channel: Channel) =>
  useQuery({ ...chatStatesQuery, select: (states) => stateIn(states, channel) });

const NONE = { unread: 0, mentions: 0 };

export function useUnreadCounts(channel: Channel): typeof NONE {
  function select(states: ChatboxState[]) {
    const state = stateIn(states, channel);
    return { unread: countOf(state?.unread), mentions: countOf(state?.mentions) };
  }
  return useQuery({ ...chatStatesQuery, select }).data ?? NONE;
}
