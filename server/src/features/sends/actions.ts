import type { Db, Tx } from '../../core/db/store';
import { insertReceipt, selectReceipt } from '../access/queries';

interface SendKey {
  authorId: string;
  clientKey: string;
}

/** No content has this digest, so a late arrival of the send is refused as a conflict. */
const CANCELLED = 'cancelled';

export async function storedId(db: Db, key: SendKey): Promise<string | null> {
  const receipt = await selectReceipt(db, key);
  return receipt && receipt.digest !== CANCELLED ? String(receipt.resultId) : null;
}

export async function cancelUnlessStored({ db, now }: Tx, key: SendKey): Promise<string | null> {
  if (await selectReceipt(db, key)) return storedId(db, key);
  await insertReceipt(db, { ...key, digest: CANCELLED, resultId: 0, createdAt: now });
  return null;
}
