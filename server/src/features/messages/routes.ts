import * as calls from '@rpg/contract/messages';
import { DONE } from '@rpg/contract/shapes';

import type { Feature } from '../access/api';
import { resolveLinks } from '../forum/reading/website-parts';
import { fileConversation, markRead } from './actions';
import { changePrivacy, privacyOf, relayTyping } from './privacy';
import { readConversation, readInbox } from './reading/conversations';
import { selectHeldIds } from './reading/queries';
import { searchMessages } from './reading/search';
import { createReaders } from './website/readers';
import { messageWriters } from './writers';

export const messageRoutes: Feature = (api, services) => {
  const { clock, hub, store } = services;
  const readerOf = createReaders(services);
  const { send, remove } = messageWriters(api, services);

  api.readableSubjects.set('pm', async (caller, ids) => {
    const reader = await readerOf(caller);
    return reader.ownOnly ? selectHeldIds(store.db, reader, ids) : ids;
  });

  api.http(calls.listConversations, async ({ caller, query }) =>
    readInbox(store.db, await readerOf(caller), query),
  );
  api.http(calls.listPrivateMessages, async ({ caller, params, query }) => {
    const reader = await readerOf(caller);
    const page = await readConversation(store.db, reader, Number(params.id), query, clock());
    await resolveLinks(
      store.db,
      caller.boards,
      page.items.map(({ tree }) => tree),
    );
    return page;
  });
  api.http(calls.searchPrivateMessages, async ({ caller, query }) =>
    searchMessages(store.db, await readerOf(caller), query),
  );
  api.http(calls.sendPrivateMessage, ({ caller, address, body }) =>
    send({ caller, address }, { ...body, address: { username: body.to } }),
  );
  api.http(calls.replyInConversation, ({ caller, address, params, body }) =>
    send({ caller, address }, { ...body, address: { conversationId: Number(params.id) } }),
  );
  api.http(calls.markConversationRead, async ({ caller, params, body }) => {
    const reader = await readerOf(caller);
    return store.write((tx) => markRead(tx, reader, Number(params.id), Number(body.throughId)));
  });
  api.http(calls.changeConversation, async ({ caller, params, body }) => {
    const reader = await readerOf(caller);
    return store.write((tx) => fileConversation(tx, reader, Number(params.id), body));
  });
  api.http(calls.deletePrivateMessage, async ({ caller, address, params }) => {
    await remove({ caller, address }, await readerOf(caller), Number(params.id));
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
