import type { Requests } from '../../links/bridge/protocol';
import type { BridgeMessage } from '../../links/bridge/records';
import { actAs, checkText, storeOnce } from './member';
import { messagePage } from './reading';
import { now, refuseUnless, type WebsiteState } from './state';
import { format } from './text';

type NewMessage = Partial<BridgeMessage> & Pick<BridgeMessage, 'author' | 'text'>;

export function insertMessage(state: WebsiteState, to: string[], fields: NewMessage) {
  const holders = new Set([fields.author.accountId ?? [], to].flat());
  const message: BridgeMessage = {
    id: ++state.lastIds.messages,
    subject: 'A subject',
    attachments: [],
    createdAt: now(),
    editedAt: null,
    soleRecipientId: to.length === 1 ? to[0]! : null,
    to: { accountIds: to, groupIds: [] },
    mailboxes: [...holders].map((accountId) => ({ accountId, unread: to.includes(accountId) })),
    ...fields,
  };
  state.messages.set(message.id, message);
  state.uncollected.add(message.id);
  state.note('message', message.id);
  return message;
}

export function messagingActions(state: WebsiteState) {
  const heldBy = (accountId: string) =>
    [...state.messages.values()].filter(({ mailboxes }) =>
      mailboxes.some((box) => box.accountId === accountId),
    );

  function store(request: Requests['sendMessage']) {
    const { account, author, isStaff, refuseFlood } = actAs(state, request);
    const to = state.accounts.get(request.toAccountId);
    refuseUnless(state.site.messages === 'on', 'closed');
    refuseUnless(account.messages.includes('send'), 'forbidden');
    refuseUnless(
      to && !to.ban && to.messages.includes('read') && (to.takesMessages || isStaff),
      'recipient',
    );
    refuseFlood();
    const pair = [account.id, to.id].sort().join();
    const earlier = heldBy(account.id).findLast(
      (held) => [held.author.accountId, held.soleRecipientId].sort().join() === pair,
    );
    const subject = earlier ? `Re: ${earlier.subject.replace(/^Re: /, '')}` : request.subject;
    refuseUnless(subject.trim(), 'subject_empty');
    checkText(state, request.body);
    account.lastWriteAt = now();
    const text = format(request.body, { bbcode: false });
    return insertMessage(state, [to.id], { author, subject, text }).id;
  }

  /** Opening a mailbox collects what waits for it. */
  function open(request: Requests['readMessages'], right: 'read' | 'delete') {
    const { account } = actAs(state, request);
    refuseUnless(state.site.messages !== 'off', 'closed');
    refuseUnless(
      account.messages.includes('read') && account.messages.includes(right),
      'forbidden',
    );
    const held = heldBy(account.id);
    for (const { id, author } of held)
      if (author.accountId !== account.id) state.uncollected.delete(id);
    return held.filter(({ id }) => request.ids.includes(id));
  }

  return {
    sendMessage(request: Requests['sendMessage']) {
      const messageId = storeOnce(state, 'message', { ...request }, () => store(request));
      return { messageId, ...messagePage(state, { ids: [messageId] }) };
    },

    readMessages(request: Requests['readMessages']) {
      for (const { mailboxes } of open(request, 'read'))
        mailboxes.find((box) => box.accountId === request.accountId)!.unread = false;
      state.note('mailbox', request.accountId);
      return messagePage(state, { ids: request.ids });
    },

    deleteMessages(request: Requests['deleteMessages']) {
      for (const message of open(request, 'delete')) {
        message.mailboxes = message.mailboxes.filter((box) => box.accountId !== request.accountId);
        if (message.mailboxes.length === 0 || state.uncollected.has(message.id))
          state.messages.delete(message.id);
        state.note('message', message.id);
      }
      return messagePage(state, { ids: request.ids });
    },
  };
}
