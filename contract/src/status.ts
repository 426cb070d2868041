import { z } from 'zod';

import { httpCall } from './call';
import { ingestResultSchema } from './ingest';
import { storableSchema, timeInputSchema, timeSchema } from './shapes';

/** How often the app asks while it is in the foreground. */
export const STATUS_REFRESH_MS = 60_000;

/** What is not known is null, never zero. */
export const serverStatusSchema = z.object({
  name: z.string(),
  online: z.boolean(),
  players: z.number().nullable(),
  maxPlayers: z.number().nullable(),
  /** As of `fetchedAt`. */
  uptimeSec: z.number().nullable(),
  version: z.string().nullable(),
  lastRestartAt: timeSchema.nullable(),
  /** Null until the game has been asked or has reported. */
  fetchedAt: timeSchema.nullable(),
  /** There is no recent answer: the rest is only the last that was known. */
  stale: z.boolean(),
  /** What players type to connect. */
  address: z.string().nullable(),
  /** Starts the game and joins the server. */
  playLink: z.string().nullable(),
  /** The owner's note. */
  maintenance: z.string().nullable(),
  /** Whether the owner lets members see who is in the game. */
  showsPlayers: z.boolean(),
});

export type ServerStatus = z.infer<typeof serverStatusSchema>;

export const readStatus = httpCall({
  summary: "The game server's status",
  method: 'GET',
  path: '/status',
  access: 'member',
  answer: serverStatusSchema,
});

export const PLAY_SCHEMES = 'samp omp mtasa fivem redm rage altv minecraft steam https'.split(' ');

const PLAY_LINK = new RegExp(`^(${PLAY_SCHEMES.join('|')})://\\S+$`);

export const isPlayLink = (link: string): boolean => PLAY_LINK.test(link);

export const MAX_PLAYER_NAMES = 5000;
export const MAX_PLAYER_NAME_LENGTH = 100;

export const readPlayers = httpCall({
  summary: 'Who is in the game',
  method: 'GET',
  path: '/status/players',
  access: 'member',
  answer: z.object({
    /** Null unless the owner shows them and the game has just named them. It may name only some. */
    names: z.array(z.string()).nullable(),
  }),
});

const countSchema = z.int32().min(0);

export const statusReportSchema = z.object({
  name: storableSchema(200).nullish(),
  online: z.boolean(),
  players: countSchema.nullish(),
  maxPlayers: countSchema.nullish(),
  playerNames: z.array(storableSchema(MAX_PLAYER_NAME_LENGTH)).max(MAX_PLAYER_NAMES).nullish(),
  uptimeSec: countSchema.nullish(),
  version: storableSchema(200).nullish(),
  lastRestartAt: timeInputSchema.nullish(),
  /** When the game was in this state. Left out, it is now. */
  fetchedAt: timeInputSchema.nullish(),
});

export type StatusReport = z.infer<typeof statusReportSchema>;

export const ingestStatus = httpCall({
  summary: 'Report the status of a game that answers no query',
  method: 'PUT',
  path: '/status',
  access: 'ingest',
  lock: 'open',
  body: statusReportSchema,
  answer: ingestResultSchema,
});

export const PLAYER_SAMPLE_MS = 5 * 60_000;

/** The most players seen in the step that starts at `at`: null if the server was down throughout. */
export const playerSampleSchema = z.object({ at: timeSchema, players: z.number().nullable() });

export type PlayerSample = z.infer<typeof playerSampleSchema>;

const HOUR = 3_600_000;

export const HISTORY_PERIODS = {
  day: { spanMs: 24 * HOUR, stepMs: PLAYER_SAMPLE_MS },
  week: { spanMs: 7 * 24 * HOUR, stepMs: HOUR },
};

export type HistoryPeriod = keyof typeof HISTORY_PERIODS;

const outageSchema = z.object({
  from: timeSchema,
  /** When the game was seen back if it `recovered`, or else when it was last seen down. */
  until: timeSchema,
  end: z.enum(['recovered', 'ongoing', 'unknown']),
});

export type Outage = z.infer<typeof outageSchema>;

const statusHistorySchema = z.object({
  from: timeSchema,
  to: timeSchema,
  /** Oldest first. A step in which nothing was heard has no sample. */
  samples: z.array(playerSampleSchema),
  peak: z.object({ at: timeSchema, players: z.number() }).nullable(),
  /** The latest ones, newest first. The two figures below count them all. */
  outages: z.array(outageSchema),
  outageCount: z.number(),
  downSec: z.number(),
});

export type StatusHistory = z.infer<typeof statusHistorySchema>;

export const readStatusHistory = httpCall({
  summary: 'Player counts, their peak and outages, over 24 hours or 7 days',
  method: 'GET',
  path: '/status/history',
  access: 'member',
  query: z.object({ period: z.enum(['day', 'week']).default('day') }),
  answer: statusHistorySchema,
});
