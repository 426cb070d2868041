import { blockChat, listChat, sendChat, unblockChat } from '@rpg/contract/chat';

import type { Feature } from '../access/api';
import { postChat, readChat, setChatBlocked } from './actions';
import { broadcastChat } from './broadcast';

export const chatRoutes: Feature = (api, { hub, store }) => {
  broadcastChat(hub);

  api.http(listChat, ({ caller, params, query }) =>
    readChat(store.db, caller, params.channel, query.before),
  );
  api.socket(sendChat, ({ caller, body }) => store.write((tx) => postChat(tx, caller, body)));
  api.socket(blockChat, ({ caller, body }) =>
    store.write((tx) => setChatBlocked(tx, caller, Number(body.id), true)),
  );
  api.socket(unblockChat, ({ caller, body }) =>
    store.write((tx) => setChatBlocked(tx, caller, Number(body.id), false)),
  );
};
