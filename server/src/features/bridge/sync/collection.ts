import type { Db, Tx } from '../../../core/db/store';
import type { Result } from '../../../links/bridge/protocol';
import type { BridgedKind } from '../../website/halt';
import type { Bridge, Site } from '../bridge';
import type { TextStyle } from '../text/style';

/** A write's answer has the same records as a read's, and no `next`. */
export type Answer<Name extends BridgedKind> = Omit<Result<Name>, 'next'>;

export interface Mirroring {
  bridge: Bridge;
  site: Site;
  style: TextStyle;
}

/** One write of an answer's records. */
export interface Slice extends Mirroring {
  tx: Tx;
  /**
   * For records of another collection that came along. Answers the ids that may be stored: the
   * others were stored from another answer meanwhile, and will be read again.
   */
  claim(collection: AnyCollection, ids: number[]): Promise<number[]>;
  readAgain(collection: AnyCollection, ids: number[]): void;
  /** Leaves part of a large record to a write of its own. Such writes follow at once, in order. */
  later(id: number, work: (slice: Slice) => Promise<void>): void;
}

/**
 * A kind of record that the website numbers, and that is mirrored whole. Listed in kinds.ts, it is
 * imported, follows the website's changes and is checked by its checksums. All ids are the website's.
 */
export interface Collection<Name extends BridgedKind> {
  name: Name;
  /** The kind of change entry that names one of its records. */
  change: string;
  /** By default it always is. */
  isMirrored?(site: Site): boolean;
  /** In the order in which they are to be stored. */
  idsIn(answer: Answer<Name>): number[];
  /** The accounts that the records name. Those that are still unknown are mirrored first. */
  accountsIn(answer: Answer<Name>): (string | null)[];
  /** Adds or updates the answer's records with these ids, which are few enough for one write. */
  store(slice: Slice, answer: Answer<Name>, ids: number[]): Promise<void>;
  /** Those of up to 1,000 ids that the mirror holds. */
  heldIds(db: Db, ids: number[]): Promise<number[]>;
  remove(slice: Slice, ids: number[]): Promise<void>;
  /** How many the mirror holds. Without it, `remove` deletes nothing itself and is never held back. */
  count?(db: Db): Promise<number>;
}

export type AnyCollection = Collection<BridgedKind>;
