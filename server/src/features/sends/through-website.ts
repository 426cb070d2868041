import type { Db, Tx } from '../../core/db/store';
import type { WebsiteSendKind } from '../../core/db/tables/access';
import { Refusal } from '../../core/refusal';
import { digestOf, keyReused, type Send } from '../access/actions';
import { insertReceipt, selectReceipt, settleReceipt } from '../access/queries';
import { findStored, type Sends } from './actions';

interface Delivery {
  /** Our own rules, for a send that is not stored yet. */
  check(tx: Tx): void | Promise<void>;
  /** Sends it under its `clientKey`, mirrors the answer and gives the id here. */
  deliver(): Promise<number>;
}

/**
 * `createOnce` for what the website stores. The receipt is written first, so that after any
 * failure a retry, a look-up and a cancellation all know to ask the website.
 */
export async function sendThroughWebsite(
  sends: Sends,
  { content, kind, ...key }: Send & { kind: WebsiteSendKind },
  { check, deliver }: Delivery,
): Promise<number> {
  const { store } = sends;
  const digest = digestOf(content);

  async function isRetry(db: Db): Promise<boolean> {
    const receipt = await selectReceipt(db, key);
    if (receipt && receipt.digest !== digest) throw new Refusal('conflict', keyReused());
    return receipt !== undefined;
  }

  const earlierId = (await isRetry(store.db)) && (await findStored(sends, key));
  if (earlierId) return Number(earlierId);

  await store.write(async (tx) => {
    await check(tx);
    if (await isRetry(tx.db)) return;
    await insertReceipt(tx.db, { ...key, digest, resultId: 0, awaits: kind, createdAt: tx.now });
  });
  const resultId = await deliver();
  await store.write(({ db }) => settleReceipt(db, key, { resultId }));
  return resultId;
}
