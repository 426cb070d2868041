import type { Channel, ChatMessage } from '@rpg/contract/chat';
import {
  type ChatboxRules,
  type ChatboxState,
  UNREAD_IDS_LISTED,
  type UnreadIds,
} from '@rpg/contract/chatboxes';

import type { ChatChange } from './history';

/** A badge shows this many as "99+". */
const COUNTED_UP_TO = 100;

export type StateChange = { channel: Channel } & (
  | ChatChange
  | { kind: 'read'; throughId: string }
  | { kind: 'settled'; values: Partial<ChatboxRules & Pick<ChatboxState, 'online'>> }
);

export interface Reader {
  id: string;
  ignored: ReadonlySet<string>;
}

export const countOf = (unread: UnreadIds | undefined): number =>
  Math.min(unread?.ids.length ?? 0, COUNTED_UP_TO);

/** So many have been blocked that only the server knows the count. */
export const lacksIds = ({ unread, mentions }: ChatboxState): boolean =>
  [unread, mentions].some(({ ids, more }) => more && ids.length < COUNTED_UP_TO);

function withAdded(held: UnreadIds, messages: ChatMessage[]): UnreadIds {
  const floor = held.more ? Number(held.ids.at(-1) ?? 0) : 0;
  const added = messages.map(({ id }) => id).filter((id) => Number(id) > floor);
  if (added.length === 0) return held;
  const ids = [...new Set([...added, ...held.ids])].sort((a, b) => Number(b) - Number(a));
  return {
    ids: ids.slice(0, UNREAD_IDS_LISTED),
    more: held.more || ids.length > UNREAD_IDS_LISTED,
  };
}

function withMessages(state: ChatboxState, messages: ChatMessage[], reader: Reader): ChatboxState {
  const unread = messages.filter(
    ({ id, authorId }) =>
      Number(id) > Number(state.readThroughId) &&
      authorId !== reader.id &&
      !reader.ignored.has(authorId),
  );
  const mentions = unread.filter((one) => one.mentions?.some(({ userId }) => userId === reader.id));
  return {
    ...state,
    unread: withAdded(state.unread, unread),
    mentions: withAdded(state.mentions, mentions),
  };
}

const inBoth = (state: ChatboxState, change: (held: UnreadIds) => UnreadIds): ChatboxState => ({
  ...state,
  unread: change(state.unread),
  mentions: change(state.mentions),
});

function withMark(state: ChatboxState, readThroughId: string): ChatboxState {
  if (Number(readThroughId) <= Number(state.readThroughId)) return state;
  return inBoth({ ...state, readThroughId }, (held) => {
    const ids = held.ids.filter((id) => Number(id) > Number(readThroughId));
    return { ids, more: held.more && ids.length === held.ids.length };
  });
}

/** Harmless to repeat, as it keeps ids and not counts. */
export function withStateChange(
  state: ChatboxState,
  change: StateChange,
  reader: Reader,
): ChatboxState {
  if (change.channel !== state.channel) return state;
  switch (change.kind) {
    case 'arrived':
      return withMessages(state, change.messages, reader);
    case 'restored':
      return withMessages(state, [change.message], reader);
    case 'blocked':
      return inBoth(state, (held) => ({
        ...held,
        ids: held.ids.filter((id) => id !== change.block.id),
      }));
    case 'read':
      return withMark(state, change.throughId);
    case 'settled':
      return { ...state, ...change.values };
  }
}
