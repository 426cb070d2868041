import { type Channel, chatboxNotFound } from '@rpg/contract/chat';
import { can, isStaff } from '@rpg/contract/groups';

import {
  ADMINS,
  EVERYONE,
  groupModeratorsRoom,
  groupRoom,
  permissionRoom,
  STAFF,
} from '../../core/hub';
import { Refusal } from '../../core/refusal';
import { requireRight, type RightsHolder } from './rights';

/** What a member may read of the chat. Every query that returns messages takes one. */
export interface ChatAccess {
  channels: Channel[];
  seesBlockedText: boolean;
}

/** The groups whose chatbox the member reads. A full admin reads them all. */
export const chatGroupsOf = ({ rights, groupSettings }: RightsHolder): string[] =>
  (rights.fullAdmin ? [...groupSettings.keys()] : rights.groups).filter(
    (id) => groupSettings.get(id)?.chat,
  );

export const chatAccessOf = (holder: RightsHolder): ChatAccess => ({
  channels: ['public', ...(isStaff(holder.rights) ? ['admin'] : []), ...chatGroupsOf(holder)],
  seesBlockedText: can(holder.rights, 'moderate'),
});

export const readsChatbox = (holder: RightsHolder, channel: Channel): boolean =>
  chatAccessOf(holder).channels.includes(channel);

/** Another group's chatbox is refused like one that does not exist, as the group may be hidden. */
export function requireChatbox(holder: RightsHolder, channel: Channel): void {
  if (channel === 'admin') requireRight(holder, 'staff');
  if (!readsChatbox(holder, channel)) throw new Refusal('not_found', chatboxNotFound());
}

type Rooms = [string, ...string[]];

/** The socket rooms that together hold exactly the chatbox's readers. */
export function readerRooms(channel: Channel): Rooms {
  if (channel === 'public') return [EVERYONE];
  return channel === 'admin' ? [STAFF] : [groupRoom(channel), ADMINS];
}

/** Those of its readers who hold `moderate`. */
export const moderatorRooms = (channel: Channel): Rooms =>
  channel === 'public' || channel === 'admin'
    ? [permissionRoom('moderate')]
    : [groupModeratorsRoom(channel), ADMINS];
