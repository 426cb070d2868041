import { type PrivateMessage, privateMessageNotFound } from '@rpg/contract/messages';
import { excerpt } from '@rpg/contract/text';

import { found } from '../../../core/refusal';
import type { SendFinder } from '../../access/api';
import type { Caller } from '../../access/caller';
import { selectReceipt } from '../../access/queries';
import { selectUsers } from '../../accounts/queries';
import { type Bridge, readSite } from '../../bridge/bridge';
import { mirrorWrite } from '../../bridge/sync/answers';
import { actorOf } from '../../bridge/writing/ask';
import type { Sender } from '../../forum/writers/writer';
import { cancelUnlessStored, findStored, type Sends } from '../../sends/actions';
import { sendThroughWebsite } from '../../sends/through-website';
import { recipientAt } from '../recipients';
import { type MessageDraft, recallMessage, sendOf } from '../sending';
import { hasWebsiteAccount } from './accounts';
import { MESSAGES } from './collection';
import { selectMirrored } from './queries';

// These take the bridge that `withWebsite` gives, which turns the website's refusals into ours.

/** For a pair's first message, which the website wants to have one. */
const SUBJECT_LENGTH = 40;

async function mirroredId({ store }: Bridge, websiteId: number): Promise<number> {
  const [row] = await selectMirrored(store.db, [websiteId]);
  return found(row, privateMessageNotFound).id;
}

export async function findOnWebsite(
  bridge: Bridge,
  ...[action, key]: Parameters<SendFinder>
): Promise<number | null> {
  const { stored } = await bridge.call(action, key);
  if (stored?.kind !== 'message') return null;
  await mirrorWrite(bridge, MESSAGES, () => bridge.call('messages', { ids: [stored.id] }));
  return (await selectMirrored(bridge.store.db, [stored.id]))[0]?.id ?? null;
}

/** Null where the message stays the app's own. */
async function websiteRecipient({ store }: Bridge, sender: Caller, { address }: MessageDraft) {
  if ((await readSite(store.db))?.messages !== 'on') return null;
  const recipient = await recipientAt(store.db, sender, address);
  const parties = [...(await selectUsers(store.db, [sender.id])), recipient];
  return parties.every(hasWebsiteAccount) ? recipient : null;
}

/** Answers null for a message that is not the website's to send. */
export async function sendOnWebsite(
  bridge: Bridge,
  sends: Sends,
  from: Sender,
  draft: MessageDraft,
): Promise<PrivateMessage | null> {
  const { db } = bridge.store;
  const sender = from.caller;
  const { text, clientKey } = draft;
  const key = { authorId: sender.id, clientKey };
  // A retry finds what its first try stored, whatever has changed since.
  if ((await selectReceipt(db, key))?.awaits) await findStored(sends, key);
  const receipt = await selectReceipt(db, key);
  if (receipt && !receipt.awaits) return null;

  const recipient = await websiteRecipient(bridge, sender, draft);
  if (!recipient) {
    // Its first try may still arrive there, and then there would be two.
    if (receipt) await cancelUnlessStored(sends, key);
    return null;
  }
  const request = {
    ...actorOf(from),
    clientKey,
    toAccountId: recipient.id,
    subject: excerpt(text, SUBJECT_LENGTH),
    body: text,
  };
  const send = () => bridge.call('sendMessage', request);
  const id = await sendThroughWebsite(
    sends,
    { ...sendOf(sender, draft), kind: 'message' },
    {
      check: async (tx) => void (await recipientAt(tx.db, sender, draft.address)),
      deliver: async () =>
        mirroredId(bridge, (await mirrorWrite(bridge, MESSAGES, send)).messageId),
    },
  );
  return recallMessage(db, id);
}

export async function deleteOnWebsite(bridge: Bridge, from: Sender, externalId: string) {
  const ids = [Number(externalId)];
  const send = () => bridge.call('deleteMessages', { ...actorOf(from), ids });
  await mirrorWrite(bridge, MESSAGES, send, () => ids);
}
