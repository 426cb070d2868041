import type { IngestResult } from '@rpg/contract/ingest';
import type { z } from 'zod';

import { MINUTE } from '../../core/clock';
import type { Store, Tx } from '../../core/db/store';
import { describeIssue, Refusal } from '../../core/refusal';

/** What became of one record. */
export type Outcome = 'accepted' | 'stale' | { refused: string };

/** Small enough that no slice holds up chat. */
export const SLICE_SIZE = 200;

export function parseAsOf(asOf: string, now: number, field = 'asOf'): number {
  const time = Date.parse(asOf);
  if (time <= now + 5 * MINUTE) return time;
  throw new Refusal('invalid', `${field} is more than five minutes ahead of the server's clock.`);
}

/** Checks each record on its own, and applies the good ones a slice at a time, in their order. */
export async function applyBatch<Shape extends z.ZodType>(
  store: Store,
  records: unknown[],
  shape: Shape,
  applySlice: (tx: Tx, records: z.output<Shape>[]) => Promise<Outcome[]>,
): Promise<IngestResult> {
  const result: IngestResult = { accepted: 0, stale: 0, refused: [] };
  for (let start = 0; start < records.length; start += SLICE_SIZE) {
    const checked = records
      .slice(start, start + SLICE_SIZE)
      .map((record) => shape.safeParse(record));
    const good = checked.flatMap((check) => (check.success ? [check.data] : []));
    const outcomes = (
      await store.writeSlice(async (tx) => (good.length > 0 ? applySlice(tx, good) : []))
    ).values();
    for (const [offset, check] of checked.entries()) {
      const outcome: Outcome = check.success
        ? outcomes.next().value!
        : { refused: describeIssue(check.error) };
      if (typeof outcome === 'string') result[outcome]++;
      else result.refused.push({ index: start + offset, message: outcome.refused });
    }
  }
  return result;
}
