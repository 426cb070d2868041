import * as calls from '@rpg/contract/messages';

import type { Feature } from '../access/api';
import { markRead, sendMessage } from './actions';
import { readConversation, readInbox } from './reading';

export const messageRoutes: Feature = (api, { clock, store }) => {
  api.http(calls.listConversations, ({ caller, query }) =>
    readInbox(store.db, caller.id, query.before),
  );
  api.http(calls.listPrivateMessages, ({ caller, params, query }) =>
    readConversation(store.db, caller.id, Number(params.id), query.before, clock()),
  );
  api.http(calls.sendPrivateMessage, ({ caller, body }) =>
    store.write((tx) => sendMessage(tx, caller, { username: body.to }, body)),
  );
  api.http(calls.replyInConversation, ({ caller, params, body }) =>
    store.write((tx) => sendMessage(tx, caller, { conversationId: Number(params.id) }, body)),
  );
  api.http(calls.markConversationRead, ({ caller, params, body }) =>
    store.write((tx) => markRead(tx, caller.id, Number(params.id), Number(body.throughId))),
  );
};
