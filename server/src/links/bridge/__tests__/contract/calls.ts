import { randomUUID } from 'node:crypto';

import { type BridgeAddress, callBridge } from '../../client';

type Member = { accountId: string; username: string; password: string };

/** What the contract's tests need done on the website's own side. */
export interface WebsiteUnderTest {
  address(): BridgeAddress;
  addMember(name: string, traits?: { moderator?: boolean; isNew?: boolean }): Promise<Member>;
  addBoard(fields?: { parentId?: string; kind?: 'heading' }): Promise<string>;
  deny(member: Member, boardId: string, right: 'list' | 'read' | 'reply'): Promise<unknown>;
  ban(member: Member, reason: string): Promise<unknown>;
  refuseMessages(member: Member): Promise<unknown>;
  /** What is left out returns to no limit. */
  setLimits(limits: { flood?: boolean; closed?: boolean; mailboxes?: boolean }): Promise<unknown>;
  /** As an edit in SQL would: with no change entry. */
  changeSilently(kind: 'threads' | 'posts' | 'messages', id: number): Promise<unknown>;
}

export const refusalOf = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.answer?.refused ?? error.message,
  );

export function callsTo(address: () => BridgeAddress) {
  const bridge = (action, request = {}): Promise<any> => callBridge(address(), action, request);
  const as = ({ accountId }) => ({ accountId, address: '203.0.113.9' });
  const post = (member, where, body = 'Some text') =>
    bridge('createPost', { ...as(member), clientKey: randomUUID(), body, ...where });

  return {
    bridge,
    post,
    start: async (member, boardId, title = 'A title') =>
      (await post(member, { boardId, title })).threads[0],
    tell: (from, to, body = 'Hello') =>
      bridge('sendMessage', {
        ...as(from),
        toAccountId: to.accountId,
        subject: 'Hi 😀',
        body,
        clientKey: randomUUID(),
      }),
    async takeChanges() {
      const taken = [];
      for (let acknowledge = []; ;) {
        const { changes } = await bridge('changes', { acknowledge });
        if (changes.length === 0) return taken;
        taken.push(...changes.map(({ kind, itemId }) => `${kind} ${itemId}`));
        acknowledge = changes.map(({ id }) => id);
      }
    },
  };
}
