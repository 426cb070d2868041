import type { Actor, Requests } from '../../links/bridge/protocol';
import type { BridgePost, BridgeThread } from '../../links/bridge/records';
import { type BoardRight, now, refuseUnless, type WebsiteState } from './state';
import { digest } from './text';

/** The member that a write is made as, and what they can see. */
export function actAs(state: WebsiteState, { accountId }: Actor) {
  const account = state.accounts.get(accountId);
  refuseUnless(account?.active, 'inactive');
  refuseUnless(!account.ban, 'banned');
  const isStaff = account.moderator || account.admin;
  refuseUnless(!state.site.closed || isStaff, 'closed');

  const has = (right: BoardRight, boardId: string) =>
    state.rightsOf(account, boardId).includes(right);
  const isListed = (id: string | null): boolean =>
    id === null || (has('list', id) && isListed(state.boards.get(id)!.parentId));
  const sees = (item: BridgePost | BridgeThread, boardId: string) =>
    item.state === 'visible' ||
    has('approve', boardId) ||
    (item.state === 'pending' && item.author.accountId === accountId);

  function board(id: string) {
    refuseUnless(has('read', id) && isListed(state.boards.get(id)!.parentId), 'not_found');
    return id;
  }

  function thread(id: number) {
    const found = state.threads.get(id);
    refuseUnless(found && sees(found, board(found.boardId)), 'not_found');
    return found;
  }

  return {
    account,
    isStaff,
    author: { accountId, name: account.username },
    has,
    board,
    thread,
    must: (right: BoardRight, boardId: string) => refuseUnless(has(right, boardId), 'forbidden'),
    post(id: number) {
      const post = state.posts.get(id);
      refuseUnless(post && sees(post, thread(post.threadId).boardId), 'not_found');
      return { post, thread: thread(post.threadId) };
    },
    refuseFlood() {
      const retryAfterSec = account.lastWriteAt + state.limits.floodSeconds - now();
      refuseUnless(isStaff || retryAfterSec <= 0, 'flood', { retryAfterSec });
    },
  };
}

export type Member = ReturnType<typeof actAs>;

export function checkText({ site: { maxPostLength } }: WebsiteState, body: string) {
  refuseUnless(body.trim(), 'text', { message: 'Your message contains too few characters.' });
  refuseUnless([...body].length <= (maxPostLength ?? Infinity), 'text', {
    message: `The maximum number of allowed characters is ${maxPostLength}.`,
  });
}

const keyOf = ({ accountId, clientKey }: Requests['cancelSend']) => `${accountId} ${clientKey}`;

/** The id that the request's key stored, now or earlier. */
export function storeOnce(
  state: WebsiteState,
  kind: 'post' | 'message',
  request: Requests['cancelSend'] & Record<string, unknown>,
  store: () => number,
): number {
  const content = ['boardId', 'threadId', 'toAccountId', 'title', 'body'];
  const sent = digest(content.map((field) => request[field]));
  const send = state.sends.get(keyOf(request)) ?? { kind, digest: sent, id: store() };
  state.sends.set(keyOf(request), send);
  refuseUnless(send.kind !== 'cancelled', 'cancelled');
  refuseUnless(send.digest === sent, 'conflict');
  return send.id;
}

export function findSend(state: WebsiteState, request: Requests['findSend']) {
  const send = state.sends.get(keyOf(request));
  return { stored: send && send.kind !== 'cancelled' ? { kind: send.kind, id: send.id } : null };
}

export function cancelSend(state: WebsiteState, request: Requests['cancelSend']) {
  if (!state.sends.has(keyOf(request))) state.sends.set(keyOf(request), { kind: 'cancelled' });
  return findSend(state, request);
}
