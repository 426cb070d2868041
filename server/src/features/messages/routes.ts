import * as calls from '@rpg/contract/messages';
import { DONE } from '@rpg/contract/shapes';

import type { Feature } from '../access/api';
import type { Caller } from '../access/caller';
import { deleteOwnCopy, fileConversation, markRead } from './actions';
import { changePrivacy, privacyOf, relayTyping } from './privacy';
import { readConversation, readInbox } from './reading/conversations';
import { searchMessages } from './reading/search';
import { type MessageDraft, sendOwnMessage, showSent } from './sending';

export const messageRoutes: Feature = (api, { clock, hub, store }) => {
  const readerOf = (caller: Caller) => ({ id: caller.id, ownOnly: false });

  async function send(caller: Caller, draft: MessageDraft) {
    const message = await store.write((tx) => sendOwnMessage(tx, caller, draft));
    return showSent(store.db, message, clock());
  }

  api.http(calls.listConversations, ({ caller, query }) =>
    readInbox(store.db, readerOf(caller), query),
  );
  api.http(calls.listPrivateMessages, ({ caller, params, query }) =>
    readConversation(store.db, readerOf(caller), Number(params.id), query, clock()),
  );
  api.http(calls.searchPrivateMessages, ({ caller, query }) =>
    searchMessages(store.db, readerOf(caller), query),
  );
  api.http(calls.sendPrivateMessage, ({ caller, body }) =>
    send(caller, { ...body, address: { username: body.to } }),
  );
  api.http(calls.replyInConversation, ({ caller, params, body }) =>
    send(caller, { ...body, address: { conversationId: Number(params.id) } }),
  );
  api.http(calls.markConversationRead, ({ caller, params, body }) =>
    store.write((tx) => markRead(tx, readerOf(caller), Number(params.id), Number(body.throughId))),
  );
  api.http(calls.changeConversation, ({ caller, params, body }) =>
    store.write((tx) => fileConversation(tx, readerOf(caller), Number(params.id), body)),
  );
  api.http(calls.deletePrivateMessage, async ({ caller, params }) => {
    await store.write((tx) => deleteOwnCopy(tx, readerOf(caller), Number(params.id)));
    return DONE;
  });
  api.http(calls.readMessagePrivacy, ({ caller }) => privacyOf(store.db, caller.id));
  api.http(calls.changeMessagePrivacy, ({ caller, body }) =>
    store.write((tx) => changePrivacy(tx, caller.id, body)),
  );
  api.socket(calls.announceTyping, async ({ caller, body }) => {
    await relayTyping(store.db, hub, caller, Number(body.conversationId));
    return DONE;
  });
};
