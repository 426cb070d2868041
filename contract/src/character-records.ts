import { z } from 'zod';

import { httpCall } from './call';
import { cellSchema } from './character-sections';
import { detailsSchema } from './characters';
import { gameAccountIdSchema } from './game-links';
import { groupIdSchema } from './groups';
import { INGEST_BATCH_LIMIT, ingestRecordsSchema, ingestResultSchema, uncheckedAs } from './ingest';
import { externalIdSchema, storableSchema, timeInputSchema } from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

const DETAILS_MAX_LENGTH = 8000;
const SECTIONS_MAX_LENGTH = 32_000;
const MAX_LIST_LENGTH = 20;

const countSchema = z.int32().min(0);

const moneySchema = z.int('Use a whole number between -9007199254740991 and 9007199254740991.');

/** PHP and Lua write an empty map as `[]`. */
const boundedMap = <Shape extends z.ZodType>(map: Shape, maxLength: number) =>
  uncheckedAs(map)
    .overwrite((given) => (Array.isArray(given) && given.length === 0 ? {} : given))
    .pipe(
      map.refine(
        (entries) => JSON.stringify(entries).length <= maxLength,
        `Use at most ${maxLength} characters of JSON.`,
      ),
    );

const keySchema = storableSchema(100).min(1);
const sentSectionsSchema = z.record(keySchema, z.array(z.record(keySchema, cellSchema)));

const recordFieldsSchema = z.object({
  id: externalIdSchema,
  userId: externalIdSchema.nullish(),
  /** In place of `userId`: the character is its linked member's. */
  gameAccountId: gameAccountIdSchema.nullish(),
  name: textSchema(TEXT_LIMITS.username),
  money: moneySchema.optional(),
  /** In place of `money`: the details that add up to it. */
  wealth: z.array(keySchema).max(MAX_LIST_LENGTH).nullish(),
  level: countSchema.nullish(),
  playMinutes: countSchema.nullish(),
  createdAt: timeInputSchema.nullish(),
  /** Each puts the character's member in the group `game:ID`. */
  groups: z.array(groupIdSchema).max(MAX_LIST_LENGTH).nullish(),
  details: boundedMap(detailsSchema, DETAILS_MAX_LENGTH).nullish(),
  /** The rows of each section, by its id in the settings. */
  sections: boundedMap(sentSectionsSchema, SECTIONS_MAX_LENGTH).nullish(),
});

/** An absent part counts as nothing. NaN where all are absent, or one is not a number. */
export function moneyOf({ money, wealth, details }: z.infer<typeof recordFieldsSchema>): number {
  if (!wealth?.length) return money ?? NaN;
  const parts = [...new Set(wealth)].map((label) => details?.[label] ?? null);
  if (parts.every((part) => part === null)) return NaN;
  const amounts = parts.map((part) => (typeof part === 'number' ? part : part === null ? 0 : NaN));
  return Math.trunc(amounts.reduce((sum, amount) => sum + amount, 0)) + 0;
}

/** A record is whole: what it leaves out becomes unknown. */
export const characterRecordSchema = recordFieldsSchema.check(({ value: record, issues }) => {
  const refuse = (field: string, message: string) =>
    issues.push({ code: 'custom', input: record, path: [field], message, continue: true });
  if (!record.userId && !record.gameAccountId) refuse('userId', 'Send userId or gameAccountId.');
  if (Number.isSafeInteger(moneyOf(record))) return;
  if (record.wealth?.length) refuse('wealth', 'Name details that hold amounts of money.');
  else refuse('money', 'Send money or wealth.');
});

export type CharacterRecord = z.infer<typeof characterRecordSchema>;

export const ingestCharacters = httpCall({
  summary: "Mirror the game's characters",
  method: 'PUT',
  path: '/characters',
  access: 'ingest',
  lock: 'open',
  body: z.object({
    asOf: timeInputSchema,
    characters: ingestRecordsSchema(characterRecordSchema).default([]),
    removed: ingestRecordsSchema(externalIdSchema)
      .describe(`Up to ${INGEST_BATCH_LIMIT} ids. In \`refused\`, they count on from the records.`)
      .default([]),
  }),
  answer: ingestResultSchema,
});
