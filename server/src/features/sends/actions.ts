import type { Db, Store, Tx } from '../../core/db/store';
import type { WebsiteSendKind } from '../../core/db/tables/access';
import type { SendFinder } from '../access/api';
import { insertReceipt, selectReceipt, settleReceipt } from '../access/queries';

interface SendKey {
  authorId: string;
  clientKey: string;
}

export interface Sends {
  store: Store;
  finders: Map<WebsiteSendKind, SendFinder>;
}

/** No content has this digest, so a late arrival of the send is refused as a conflict. */
const CANCELLED = { digest: 'cancelled', resultId: 0 };

async function storedId(db: Db, key: SendKey): Promise<string | null> {
  const receipt = await selectReceipt(db, key);
  return receipt?.resultId ? String(receipt.resultId) : null;
}

/** Settles a send that went to the website and got no answer. */
async function askAfter(
  { store, finders }: Sends,
  key: SendKey,
  action: Parameters<SendFinder>[0],
): Promise<void> {
  const kind = (await selectReceipt(store.db, key))?.awaits;
  if (!kind) return;
  const resultId = await finders.get(kind)?.(action, {
    accountId: key.authorId,
    clientKey: key.clientKey,
  });
  if (resultId || action === 'cancelSend')
    await store.write(({ db }) => settleReceipt(db, key, resultId ? { resultId } : CANCELLED));
}

export async function findStored(sends: Sends, key: SendKey): Promise<string | null> {
  await askAfter(sends, key, 'findSend');
  return storedId(sends.store.db, key);
}

async function takeKey({ db, now }: Tx, key: SendKey): Promise<void> {
  if (await selectReceipt(db, key)) return;
  await insertReceipt(db, { ...key, ...CANCELLED, awaits: null, createdAt: now });
}

export async function cancelUnlessStored(sends: Sends, key: SendKey): Promise<string | null> {
  await sends.store.write((tx) => takeKey(tx, key));
  await askAfter(sends, key, 'cancelSend');
  return storedId(sends.store.db, key);
}
