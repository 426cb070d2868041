import type { BridgeMessage, BridgePost, BridgeThread } from '../../links/bridge/records';
import { insertMessage } from './messaging';
import { insertPost, insertThread } from './posting';
import {
  type Account,
  type Board,
  type BoardRight,
  MEMBER_RIGHTS,
  type WebsiteState,
} from './state';
import { format, withRevision } from './text';

export const WEBSITE_PASSWORD = 'correct horse';

type Who = { accountId: string };

/** What people do on the website's own pages. Each raises the change entries that phpBB would, and checks no right. */
export function websitePages(state: WebsiteState) {
  /** A string is a guest's name. */
  const authorOf = (who: Who | string) =>
    typeof who === 'string'
      ? { accountId: null, name: who }
      : { accountId: who.accountId, name: state.accounts.get(who.accountId)!.username };

  function changeMember({ accountId }: Who, fields: Partial<Account>) {
    Object.assign(state.accounts.get(accountId)!, fields);
    state.note('account', accountId);
    for (const kind of ['rights', 'banned']) state.note(kind, 0);
  }

  function changeBoard(id: string, fields: Partial<Board>) {
    Object.assign(state.boards.get(id)!, fields);
    for (const kind of ['boards', 'rights']) state.note(kind, 0);
  }

  const addPost = (who: Who | string, threadId: number, body = 'A reply', fields = {}) =>
    insertPost(state, { threadId, author: authorOf(who), text: format(body), ...fields });

  function changeThread(id: number, fields: Partial<BridgeThread>) {
    state.note('thread', id);
    return Object.assign(state.threads.get(id)!, fields);
  }

  /** `threadId` moves the post, as a split or a merge does. */
  function changePost(id: number, { body, ...fields }: Partial<BridgePost> & { body?: string }) {
    const post = state.posts.get(id)!;
    const before = post.threadId;
    Object.assign(post, withRevision(body ? format(body) : (fields.text ?? post.text)), fields);
    state.note('post', id);
    for (const threadId of new Set([before, post.threadId])) state.resync(threadId);
  }

  function removePost(id: number) {
    const { threadId } = state.posts.get(id)!;
    state.posts.delete(id);
    state.note('post', id);
    state.resync(threadId);
  }

  return {
    changeMember,
    changeBoard,
    changeThread,
    changePost,
    addPost,
    removePost,
    removeThread: (id: number) => state.postsOf(id).forEach((post) => removePost(post.id)),

    addMember(username: string, fields: Partial<Account> = {}) {
      const accountId = String(++state.lastIds.accounts);
      state.accounts.set(accountId, {
        id: accountId,
        username,
        password: WEBSITE_PASSWORD,
        passwordMark: '',
        secondFactor: false,
        active: true,
        admin: false,
        moderator: false,
        isNew: false,
        rank: null,
        registeredAt: 1_700_000_000,
        groups: [],
        ban: null,
        takesMessages: true,
        messages: ['read', 'send', 'delete'],
        boards: {},
        marks: { everything: 0, boards: {}, threads: {} },
        lastWriteAt: 0,
      });
      changeMember({ accountId }, fields);
      return { accountId, username };
    },

    /** What the member wrote stays, under their name and no account. */
    removeMember({ accountId }: Who) {
      changeMember({ accountId }, {});
      state.accounts.delete(accountId);
      for (const { id, author } of state.posts.values()) {
        if (author.accountId === accountId) changePost(id, { author: authorOf(author.name) });
      }
    },

    addBoard(fields: Partial<Board> = {}) {
      const id = String(++state.lastIds.boards);
      const board = { id, parentId: null, title: `Board ${id}`, description: '' };
      state.boards.set(id, { ...board, kind: 'board', rights: MEMBER_RIGHTS });
      changeBoard(id, fields);
      return id;
    },

    /** Exactly these rights, in place of what the board gives. */
    setRights(who: Who, boardId: string, rights: BoardRight[]) {
      changeMember(who, {
        boards: { ...state.accounts.get(who.accountId)!.boards, [boardId]: rights },
      });
    },

    configure(fields: Partial<WebsiteState['site']>) {
      Object.assign(state.site, fields);
      state.note('site', 0);
    },

    /** `fields` are the first post's. */
    addThread(who: Who | string, boardId: string, title = 'A title', body = 'Text', fields = {}) {
      const { threadId } = addPost(who, insertThread(state, boardId, title), body, fields);
      return state.threads.get(threadId)!;
    },

    addMessage(from: Who | string, to: Who[], body: string, fields: Partial<BridgeMessage> = {}) {
      const recipients = to.map(({ accountId }) => accountId);
      const message = { author: authorOf(from), text: format(body), ...fields };
      return insertMessage(state, recipients, message);
    },
  };
}
