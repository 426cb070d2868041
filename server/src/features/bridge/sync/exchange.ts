import { setImmediate as nextTurn } from 'node:timers/promises';

import { chunks } from '../../../core/chunks';
import type { Tx } from '../../../core/db/store';
import { BLOCK_SIZE, MAX_IDS } from '../../../links/bridge/protocol';
import { LinkFailure } from '../../../links/website/failure';
import type { BridgedKind } from '../../website/halt';
import { admitAccounts } from '../accounts/sync';
import { type Bridge, siteOf } from '../bridge';
import { styleOf } from '../text/style';
import type { Answer, AnyCollection, Mirroring, Slice } from './collection';
import * as queries from './queries';

// Two answers about one record can arrive in either order, on any instance. So each notes what it
// stores, and one that finds a note made since it was asked for leaves that record and asks again.

const RECORDS_PER_SLICE = 40;
const REMOVALS_PER_SLICE = 15;
/** A record that is still being overtaken after these is left to its block's checksum. */
const MAX_ROUNDS = 4;

export const blockOf = (id: number): number => Math.floor(id / BLOCK_SIZE);

/** One reading or write, with the further reads that it turns out to need. */
export class Exchange {
  private readonly again = new Map<AnyCollection, Set<number>>();
  private readonly ownUpdates = new Set<number>();
  /** A block is read too widely to be noted, and its checksum says when to read it again. */
  private notes: boolean;
  private lastUpdate = 0;

  constructor(
    private readonly bridge: Bridge,
    private readonly options: { wholeBlock?: boolean; mayRemove: boolean },
  ) {
    this.notes = !options.wholeBlock;
  }

  async ask<Result>(send: () => Promise<Result>): Promise<Result> {
    this.lastUpdate = await queries.selectLastUpdateId(this.bridge.store.db);
    return send();
  }

  /** Returns how many of the `asked` are held, missing from the answer and not removed. */
  async apply(collection: AnyCollection, answer: Answer<BridgedKind>, asked: number[]) {
    const { bridge } = this;
    const site = await siteOf(bridge);
    const mirroring = { bridge, site, style: styleOf(site, bridge.link) };
    await admitAccounts(bridge, collection.accountsIn(answer));

    const given = collection.idsIn(answer);
    for (const ids of chunks(given, RECORDS_PER_SLICE))
      await this.write(mirroring, collection, ids, (slice, free) =>
        collection.store(slice, answer, free),
      );

    const present = new Set(given);
    const absent = asked.filter((id) => !present.has(id));
    if (absent.length === 0) return 0;
    // Noted although we may not hold them, or a slower answer could bring them back.
    const gone = await this.write(mirroring, collection, absent, (slice, free) =>
      collection.heldIds(slice.tx.db, free),
    );
    if (!gone || (collection.count && !this.options.mayRemove)) return gone?.length ?? 0;
    for (const ids of chunks(gone, REMOVALS_PER_SLICE))
      await this.write(mirroring, collection, ids, collection.remove);
    return 0;
  }

  /** `ids` are at most 1,000, highest first. */
  async read(collection: AnyCollection, ids: number[]): Promise<number> {
    let missing = 0;
    for (let left = ids; left.length > 0; await nextTurn()) {
      const request = this.notes ? { ids: left } : { from: left.at(-1)!, to: left[0]! };
      const { next, ...answer } = await this.ask(() => this.bridge.call(collection.name, request));
      const answered = left.filter((id) => id > (next ?? 0));
      if (answered.length === 0) {
        const fix = 'Install the extension that came with this server.';
        throw new LinkFailure('website.bridge', 'An answer held nothing of what was asked.', fix);
      }
      missing += await this.apply(collection, answer, answered);
      left = left.slice(answered.length);
    }
    return missing;
  }

  readAgain = (collection: AnyCollection, ids: number[]): void => {
    if (ids.length > 0)
      this.again.set(collection, new Set([...(this.again.get(collection) ?? []), ...ids]));
  };

  async finish(): Promise<void> {
    this.notes = true;
    for (let round = 0; round < MAX_ROUNDS && this.again.size > 0; round++) {
      const due = [...this.again];
      this.again.clear();
      for (const [collection, ids] of due) {
        const falling = [...ids].sort((left, right) => right - left);
        for (const some of chunks(falling, MAX_IDS)) await this.read(collection, some);
      }
    }
  }

  private async overtakenIds(tx: Tx, { name: kind }: AnyCollection): Promise<Set<number>> {
    const updates = await queries.selectUpdatesAfter(tx.db, { kind, after: this.lastUpdate });
    return new Set(updates.flatMap(({ id, itemId }) => (this.ownUpdates.has(id) ? [] : itemId)));
  }

  private async claim(tx: Tx, collection: AnyCollection, ids: number[]): Promise<number[]> {
    const kind = collection.name;
    const overtaken = await this.overtakenIds(tx, collection);
    this.readAgain(
      collection,
      ids.filter((id) => overtaken.has(id)),
    );
    const free = ids.filter((id) => !overtaken.has(id));
    if (this.notes && free.length > 0) {
      for (const { id } of await queries.insertUpdates(tx.db, kind, free, tx.now))
        this.ownUpdates.add(id);
      await queries.expireBlocks(tx.db, kind, [...new Set(free.map(blockOf))]);
    }
    return free;
  }

  private async write<Result>(
    mirroring: Mirroring,
    collection: AnyCollection,
    ids: number[],
    work: (slice: Slice, free: number[]) => Promise<Result>,
  ): Promise<Result | null> {
    const { store } = this.bridge;
    const left: Parameters<Slice['later']>[] = [];
    const sliceOf = (tx: Tx): Slice => ({
      ...mirroring,
      tx,
      claim: (...claimed) => this.claim(tx, ...claimed),
      readAgain: this.readAgain,
      later: (...part) => void left.push(part),
    });

    const isBulk = !this.notes || ids.length > 1;
    const result = await store[isBulk ? 'writeSlice' : 'write'](async (tx) => {
      const free = await this.claim(tx, collection, ids);
      return free.length > 0 ? work(sliceOf(tx), free) : null;
    });
    for (const [id, part] of left) {
      await store.writeSlice(async (tx) => {
        // The answer that overtook this one finishes the record.
        if (!(await this.overtakenIds(tx, collection)).has(id)) await part(sliceOf(tx));
      });
    }
    return result;
  }
}
