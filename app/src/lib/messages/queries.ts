import { listConversations, listPrivateMessages } from '@rpg/contract/messages';

import { pagedQuery } from '../query/options';

export const inboxQuery = pagedQuery(listConversations, {}, { persist: true });

export const conversationQuery = (id: string) =>
  pagedQuery(listPrivateMessages, { params: { id } }, { persist: true });
