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
  };
}
