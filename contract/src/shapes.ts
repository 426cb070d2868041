import { z } from 'zod';

import { isStorable, unstorable } from './text';
import { failsWith } from './validation';

/** A time in an answer: ISO 8601 in UTC. The server makes these, so only the type is checked. */
export const timeSchema = z.string().meta({ format: 'date-time' });

/** A time sent to the server. */
export const timeInputSchema = z.iso.datetime({
  offset: true,
  error: 'Use an ISO 8601 time with its zone, such as 2027-01-31T18:00:00Z.',
});

/** Any string that both databases can hold. */
export const storableSchema = (max: number) =>
  z.string().max(max).refine(isStorable, failsWith(unstorable));

/** An id chosen by the website, the game or the owner. */
export const externalIdSchema = storableSchema(128).min(1);

/** An id from one of the server's sequences: a later row has a greater number. */
export const serialIdSchema = z.string().regex(/^[1-9]\d{0,14}$/, 'That is not an id.');

export const clientKeySchema = storableSchema(128).min(1);

export const serialParams = z.object({ id: serialIdSchema });
export const externalParams = z.object({ id: externalIdSchema });
export const pageQuery = z.object({ before: serialIdSchema.optional() });

export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export interface List<Item> {
  items: Item[];
  next: string | null;
}
