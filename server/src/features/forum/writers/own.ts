import type { Store, Tx } from '../../../core/db/store';
import type { Caller } from '../../access/caller';
import { deleteOwnPost, editPost, findEditable, reply, startThread } from '../actions';
import { approvePost, reviseThread, setPostHidden } from '../moderation';
import { readPost } from '../reading/posts';
import type { BoardWriter } from './writer';

export function ownWriter(store: Store): BoardWriter {
  const changePost = (caller: Caller, id: number, change: (tx: Tx) => Promise<void>) =>
    store.write(async (tx) => {
      await change(tx);
      return readPost(tx.db, caller.boards, id);
    });

  return {
    startThread: ({ caller }, categoryId, thread) =>
      store.write((tx) => startThread(tx, caller.boards, categoryId, thread)),
    reply: ({ caller }, threadId, post) => store.write((tx) => reply(tx, caller, threadId, post)),
    changeThread: ({ caller }, id, edit) => store.write((tx) => reviseThread(tx, caller, id, edit)),
    async readSource({ caller }, id) {
      const { body, version } = (await findEditable(store.db, caller.boards, id)).post;
      return { body, version };
    },
    editPost: ({ caller }, id, edit) => store.write((tx) => editPost(tx, caller.boards, id, edit)),
    deletePost: ({ caller }, id) => store.write((tx) => deleteOwnPost(tx, caller.boards, id)),
    hidePost: ({ caller }, id, hidden) =>
      changePost(caller, id, (tx) => setPostHidden(tx, caller, id, hidden)),
    approvePost: ({ caller }, id) => changePost(caller, id, (tx) => approvePost(tx, caller, id)),
  };
}
