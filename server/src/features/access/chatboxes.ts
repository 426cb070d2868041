import { type Channel, channelSchema, CHATBOX_READERS } from '@rpg/contract/chat';
import { can, meets } from '@rpg/contract/groups';

import { EVERYONE, STAFF } from '../../core/hub';
import { requireRight, type RightsHolder } from './rights';

/** What a member may read of the chat. Every query that returns messages takes one. */
export interface ChatAccess {
  channels: Channel[];
  seesBlockedText: boolean;
}

export const chatAccessOf = ({ rights }: RightsHolder): ChatAccess => ({
  channels: channelSchema.options.filter((channel) => meets(rights, CHATBOX_READERS[channel])),
  seesBlockedText: can(rights, 'moderate'),
});

export const requireChatbox = (holder: RightsHolder, channel: Channel): void =>
  requireRight(holder, CHATBOX_READERS[channel]);

/** The socket room that holds exactly the chatbox's readers. */
export const chatboxRoom = (channel: Channel): string =>
  ({ member: EVERYONE, staff: STAFF })[CHATBOX_READERS[channel]];
