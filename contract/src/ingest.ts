import { z } from 'zod';

export const INGEST_BATCH_LIMIT = 5000;

/** Takes any value, and is described as `shape` in the OpenAPI document. */
export const uncheckedAs = (shape: z.ZodType) =>
  z
    .unknown()
    .meta(z.toJSONSchema(shape, { io: 'input', target: 'openapi-3.0' }) as z.core.GlobalMeta);

/** Records are checked one by one, so that a bad one does not hold up the good ones. */
export const ingestRecordsSchema = (record: z.ZodType) =>
  z
    .array(uncheckedAs(record))
    .max(INGEST_BATCH_LIMIT, `Send at most ${INGEST_BATCH_LIMIT} records in a batch.`);

export const ingestResultSchema = z.object({
  accepted: z.number(),
  stale: z.number(),
  refused: z.array(z.object({ index: z.number(), message: z.string() })),
});

export type IngestResult = z.infer<typeof ingestResultSchema>;
