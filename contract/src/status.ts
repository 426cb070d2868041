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
});

export type ServerStatus = z.infer<typeof serverStatusSchema>;

export const readStatus = httpCall({
  summary: "The game server's status",
  method: 'GET',
  path: '/status',
  access: 'member',
  answer: serverStatusSchema,
});

const countSchema = z.int32().min(0);

export const statusReportSchema = z.object({
  name: storableSchema(200).nullish(),
  online: z.boolean(),
  players: countSchema.nullish(),
  maxPlayers: countSchema.nullish(),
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

/** The most players seen in the five minutes from `at`: null if the server was down throughout. */
export const playerSampleSchema = z.object({ at: timeSchema, players: z.number().nullable() });

export type PlayerSample = z.infer<typeof playerSampleSchema>;
