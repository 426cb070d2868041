import { MINUTE, SECOND } from '../../../core/clock';
import type { Tx } from '../../../core/db/store';
import { SEQUENCE_PER_MS } from '../../../core/db/tables/forum';
import type { BridgePost } from '../../../links/bridge/records';
import { selectTakenSequences } from './queries';

const PER_SECOND = SECOND * SEQUENCE_PER_MS;
/** A post that is dated far ahead would drag every later one with it. */
const MOST_AHEAD = 10 * MINUTE;

/** The sequence through which a mark made at this time has read. */
export const sequenceThrough = (seconds: number): number => (seconds + 1) * PER_SECOND - 1;

export const secondOf = (sequence: number): number => Math.floor(sequence / PER_SECOND);

/** A free, even sequence for each post: within its second, and in the order of the ids there. */
export async function sequencesFor(
  { db, now }: Tx,
  posts: BridgePost[],
): Promise<Map<number, number>> {
  const given = new Map<number, number>();
  const used = new Set<number>();
  let wishes = posts.map(({ id, createdAt }) => {
    const second = createdAt * SECOND > now + MOST_AHEAD ? Math.floor(now / SECOND) : createdAt;
    return { id, sequence: second * PER_SECOND + ((id * 2) % PER_SECOND) };
  });
  for (let step = 2; wishes.length > 0; step *= 2) {
    const taken = await selectTakenSequences(db, {
      sequences: wishes.map(({ sequence }) => sequence),
    });
    for (const { sequence } of taken) used.add(sequence);
    wishes = wishes.flatMap(({ id, sequence }) => {
      if (used.has(sequence)) return { id, sequence: sequence + step };
      used.add(sequence);
      given.set(id, sequence);
      return [];
    });
  }
  return given;
}
