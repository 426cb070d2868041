import type { Channel } from '@rpg/contract/chat';
import type { Generated } from 'kysely';

export interface ChatTables {
  chatMessages: {
    id: Generated<number>;
    channel: Channel;
    authorId: string;
    text: string;
    createdAt: number;
    blockedBy: string | null;
    /** A message of the same channel. */
    replyToId: number | null;
  };
  /** `name` is as the message spells it. */
  chatMentions: { messageId: number; userId: string; channel: Channel; name: string };
  chatReads: { userId: string; channel: Channel; throughId: number };
  /** A chatbox with no row has neither slow mode nor a notice. */
  chatboxes: {
    channel: Channel;
    slowModeSeconds: Generated<number>;
    notice: string | null;
    pinnedBy: string | null;
    pinnedAt: number | null;
  };
}
