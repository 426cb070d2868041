import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import { cellSchema } from './character-sections';
import { phrase } from './phrase';
import { externalParams, listOf, pageQuery, storableSchema, timeSchema } from './shapes';

const DAY_MS = 86_400_000;

/** The `userId` of a character whose game account no member has linked. */
export const NO_OWNER = '';

export const characterNotFound = phrase('characters.notFound', 'The character was not found.');

export const POINTS_PER_PAGE = 100;
export const MOVERS_PER_SIDE = 20;

export const WINDOW_MS = { day: DAY_MS, week: 7 * DAY_MS, month: 30 * DAY_MS } as const;
export type ChangeWindow = keyof typeof WINDOW_MS;

export const moverWindowSchema = z.enum(['day', 'week']);
export type MoverWindow = z.infer<typeof moverWindowSchema>;

export const detailsSchema = z.record(
  storableSchema(100).min(1),
  z.union([cellSchema, z.array(cellSchema)], {
    error: 'Use text of up to 1,000 characters, a number, true, false or a list of those.',
  }),
);

export type CharacterDetails = z.infer<typeof detailsSchema>;

const figures = {
  level: z.number().nullable(),
  money: z.number(),
  playMinutes: z.number().nullable(),
};

export const characterSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  ...figures,
  createdAt: timeSchema.nullable(),
  details: detailsSchema,
  /** The labels of the details that add up to `money`. */
  wealth: z.array(z.string()).optional(),
  /** When the game last reported it, changed or not. */
  asOf: timeSchema,
  /** Only holders of `characters` are shown removed characters. */
  removedAt: timeSchema.nullable(),
});

const pointSchema = z.object({ at: timeSchema, ...figures });

/** Differences between two reports. One is null where either report lacked the figure. */
const changeSchema = z.object({ from: timeSchema, to: timeSchema, ...figures });

const eventSchema = z.object({
  id: z.string(),
  at: timeSchema,
  kind: z.enum(['seen', 'level', 'rename', 'transfer', 'removal', 'return']),
  /** Levels or names; for a transfer, usernames, the id of an unknown account, or `NO_OWNER`. */
  from: z.string().nullable(),
  to: z.string().nullable(),
});

const summarySchema = z.object({
  character: characterSchema,
  /** The server's time, at which the windows and the chart end. */
  now: timeSchema,
  /** Oldest first, and thinned to what a chart can show. */
  points: z.array(pointSchema),
  /** Each from the report that held at its window's start, or else from the first one after it. */
  changes: z.object({ day: changeSchema, week: changeSchema, month: changeSchema }),
  /** Newest first. */
  events: z.array(eventSchema),
});

/** `username` is null while the character's account has not arrived, and for `NO_OWNER`. */
const ownerSchema = z.object({ id: z.string(), username: z.string().nullable() });

const adminViewSchema = summarySchema.extend({
  owner: ownerSchema,
  /** The largest changes of money between two reports in the last 30 days. */
  jumps: z.array(changeSchema),
});

const moverSchema = z.object({
  characterId: z.string(),
  name: z.string(),
  owner: ownerSchema,
  money: z.number(),
  change: z.number(),
  /** The report that `change` counts from, chosen as for a character's own changes. */
  from: timeSchema,
  minutesPlayed: z.number().nullable(),
});

export type Character = z.infer<typeof characterSchema>;
export type HistoryPoint = z.infer<typeof pointSchema>;
export type FigureChange = z.infer<typeof changeSchema>;
export type CharacterEvent = z.infer<typeof eventSchema>;
export type CharacterSummary = z.infer<typeof summarySchema>;
export type CharacterAdminView = z.infer<typeof adminViewSchema>;
export type CharacterOwner = z.infer<typeof ownerSchema>;
export type Mover = z.infer<typeof moverSchema>;
export type Figures = Omit<HistoryPoint, 'at'>;

const difference = (before: number | null, after: number | null): number | null =>
  before === null || after === null ? null : after - before;

export const figuresGained = (before: Figures, after: Figures): Figures => ({
  level: difference(before.level, after.level),
  money: after.money - before.money,
  playMinutes: difference(before.playMinutes, after.playMinutes),
});

export const listCharacters = httpCall({
  summary: "The caller's characters",
  method: 'GET',
  path: '/characters',
  access: 'member',
  answer: listOf(characterSchema),
});

export const readCharacter = httpCall({
  summary: "One of the caller's characters; with the `characters` permission, any",
  method: 'GET',
  path: '/characters/:id',
  access: 'member',
  params: externalParams,
  answer: characterSchema,
});

const history = {
  method: 'GET',
  params: externalParams,
  query: pageQuery,
  answer: listOf(pointSchema),
} as const;

export const listCharacterHistory = httpCall({
  summary: "A character's figures under its present owner, newest first",
  path: '/characters/:id/history',
  access: 'member',
  ...history,
});

export const readCharacterSummary = httpCall({
  summary: "One of the caller's own characters with its changes, chart points and timeline",
  method: 'GET',
  path: '/characters/:id/summary',
  access: 'member',
  params: externalParams,
  answer: summarySchema,
});

export const readCharacterAdminView = httpCall({
  summary: 'Any character with its owner, whole history, transfers and removals',
  method: 'GET',
  path: '/admin/characters/:id',
  access: ['characters'],
  params: externalParams,
  answer: adminViewSchema,
});

export const listWholeCharacterHistory = httpCall({
  summary: "A character's figures under all its owners, newest first",
  path: '/admin/characters/:id/history',
  access: ['characters'],
  ...history,
});

export const readMovers = httpCall({
  summary: 'The largest gains and losses of money over 24 hours or 7 days',
  method: 'GET',
  path: '/admin/movers',
  access: ['characters'],
  query: z.object({ window: moverWindowSchema.default('day') }),
  answer: z.object({ now: timeSchema, gains: z.array(moverSchema), losses: z.array(moverSchema) }),
});

/** To members one of whose characters changed, arrived or left. */
export const charactersChanged = serverEvent('characters.changed');
/** To holders of `characters`, after a batch that changed anyone's characters. */
export const characterFeedMoved = serverEvent('admin.characters');
