import { BLOCK_SIZE } from '../../../links/bridge/protocol';
import { LinkFailure } from '../../../links/website/failure';
import type { BridgedKind } from '../../website/halt';
import type { Bridge } from '../bridge';
import type { Answer, AnyCollection, Collection } from './collection';
import { Exchange } from './exchange';

/** Reads these records again, and makes the mirror equal to the website. */
export async function mirrorRecords(bridge: Bridge, collection: AnyCollection, ids: number[]) {
  const exchange = new Exchange(bridge, { mayRemove: true });
  exchange.readAgain(collection, ids);
  await exchange.finish();
}

/** Returns how many of the block's records are missing on the website, and were not removed. */
export async function mirrorBlock(
  bridge: Bridge,
  collection: AnyCollection,
  block: number,
  mayRemove: boolean,
): Promise<number> {
  const exchange = new Exchange(bridge, { wholeBlock: true, mayRemove });
  const ids = Array.from(
    { length: BLOCK_SIZE },
    (_, index) => (block + 1) * BLOCK_SIZE - 1 - index,
  );
  const missing = await exchange.read(collection, ids.filter(Boolean));
  await exchange.finish();
  return missing;
}

/**
 * Makes a write on the website with `send`, and mirrors its answer. Those of the `named` records
 * that the answer lacks are removed. It rejects as the bridge's calls do.
 */
export async function mirrorWrite<Name extends BridgedKind, Written extends Answer<Name>>(
  bridge: Bridge,
  collection: Collection<Name>,
  send: () => Promise<Written>,
  named: (answer: Written) => number[] = () => [],
): Promise<Written> {
  const exchange = new Exchange(bridge, { mayRemove: true });
  const answer = await exchange.ask(send);
  await exchange.apply(collection, answer as Answer<BridgedKind>, named(answer));
  // The write stands, and the change loop will bring whatever a failed reading leaves out.
  await exchange.finish().catch((error: unknown) => {
    if (!(error instanceof LinkFailure)) throw error;
  });
  return answer;
}
