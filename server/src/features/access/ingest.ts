import type { IngestResult } from '@rpg/contract/ingest';
import { phrase } from '@rpg/contract/phrase';
import type { z } from 'zod';

import { countValues } from '../../core/bounded-json';
import { MINUTE } from '../../core/clock';
import type { Store, Tx } from '../../core/db/store';
import { describeIssue, Refusal } from '../../core/refusal';

/** What became of one record. */
export type Outcome = 'accepted' | 'stale' | { refused: string };

/** Small enough that no slice holds up chat. */
export const SLICE_SIZE = 200;

/** Above what the largest valid record holds. Checking a record costs by its values. */
const RECORD_VALUES = 5000;
const SLICE_VALUES = 10_000;

type Checked<Data> = { data: Data } | { refused: string };

/** Checks records one by one, and hands them over in slices of bounded cost. */
export function* checkedSlices<Shape extends z.ZodType>(records: unknown[], shape: Shape) {
  let slice: Checked<z.output<Shape>>[] = [];
  let sliceValues = 0;
  for (const record of records) {
    const values = countValues(record, RECORD_VALUES);
    if (values > RECORD_VALUES) {
      slice.push({ refused: `The record holds more than ${RECORD_VALUES} values.` });
    } else {
      const check = shape.safeParse(record);
      slice.push(check.success ? { data: check.data } : { refused: describeIssue(check.error) });
    }
    sliceValues += values;
    if (slice.length < SLICE_SIZE && sliceValues < SLICE_VALUES) continue;
    yield slice;
    [slice, sliceValues] = [[], 0];
  }
  if (slice.length > 0) yield slice;
}

const aheadOfClock = phrase<{ field: string }>(
  'ingest.aheadOfClock',
  "{field} is more than five minutes ahead of the server's clock.",
);

export function parseAsOf(asOf: string, now: number, field = 'asOf'): number {
  const time = Date.parse(asOf);
  if (time <= now + 5 * MINUTE) return time;
  throw new Refusal('invalid', aheadOfClock({ field }));
}

/** Checks each record on its own, and applies the good ones a slice at a time, in their order. */
export async function applyBatch<Shape extends z.ZodType>(
  store: Store,
  records: unknown[],
  shape: Shape,
  applySlice: (tx: Tx, records: z.output<Shape>[]) => Promise<Outcome[]>,
): Promise<IngestResult> {
  const result: IngestResult = { accepted: 0, stale: 0, refused: [] };
  let index = 0;
  for (const checked of checkedSlices(records, shape)) {
    const good = checked.flatMap((check) => ('data' in check ? [check.data] : []));
    const outcomes = (
      await store.writeSlice(async (tx) => (good.length > 0 ? applySlice(tx, good) : []))
    ).values();
    for (const check of checked) {
      const outcome: Outcome = 'data' in check ? outcomes.next().value! : check;
      if (typeof outcome === 'string') result[outcome]++;
      else result.refused.push({ index, message: outcome.refused });
      index++;
    }
  }
  return result;
}
