import { blockChat, listChat, sendChat, unblockChat } from '@rpg/contract/chat';
import {
  changeChatbox,
  listChatboxes,
  listOnline,
  markChatRead,
  ONLINE_LISTED,
  suggestMentions,
} from '@rpg/contract/chatboxes';
import { DONE } from '@rpg/contract/shapes';

import { wholeList } from '../../core/db/paging';
import type { Feature } from '../access/api';
import { requireChatbox } from '../access/chatboxes';
import { postChat, readChat, setChatBlocked } from './actions';
import { broadcastChat } from './broadcast';
import { suggestReaders } from './mentions';
import { watchOnline } from './online';
import { changeRules } from './rules';
import { chatboxesOf, markRead } from './unread';

export const chatRoutes: Feature = (api, services) => {
  const { hub, store } = services;
  const online = watchOnline(services);
  broadcastChat(hub, api.settleRooms);

  api.http(listChat, ({ caller, params, query }) =>
    readChat(store.db, caller, params.channel, query),
  );
  api.socket(sendChat, ({ caller, body }) => store.write((tx) => postChat(tx, caller, body)));
  api.socket(blockChat, ({ caller, body }) =>
    store.write((tx) => setChatBlocked(tx, caller, Number(body.id), true)),
  );
  api.socket(unblockChat, ({ caller, body }) =>
    store.write((tx) => setChatBlocked(tx, caller, Number(body.id), false)),
  );

  api.http(listChatboxes, async ({ caller }) =>
    wholeList(await chatboxesOf(store.db, caller, await online.lookUpCounts())),
  );
  api.http(markChatRead, async ({ caller, params, body }) => {
    await store.write((tx) => markRead(tx, caller, params.channel, Number(body.throughId)));
    return DONE;
  });
  api.http(changeChatbox, ({ caller, params, body }) =>
    store.write((tx) => changeRules(tx, caller, params.channel, body)),
  );
  api.http(suggestMentions, async ({ caller, params, query }) =>
    wholeList(await suggestReaders(store.db, caller, params.channel, query.q)),
  );
  api.http(listOnline, async ({ caller, params }) => {
    requireChatbox(caller, params.channel);
    const readers = await online.readersOf(params.channel);
    return { ...wholeList(readers.slice(0, ONLINE_LISTED)), count: readers.length };
  });
};
