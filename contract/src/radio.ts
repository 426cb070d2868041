import { z } from 'zod';

import { httpCall } from './call';
import { phrase } from './phrase';
import { timeSchema } from './shapes';

export const radioStationSchema = z.object({
  name: z.string(),
  /** What a player opens, with no headers. Null while the community has no radio. */
  streamUrl: z.string().nullable(),
  /** Set when this server relays the station: `streamUrl` without the server's own address. */
  relayPath: z.string().nullable(),
  /** The relay takes no more listeners. */
  full: z.boolean(),
  /** What is playing, if the stream says. */
  title: z.string().nullable(),
  /** What played before it, newest first, with when each was first heard. */
  lastTitles: z.array(z.object({ title: z.string(), at: timeSchema })),
});

export type RadioStation = z.infer<typeof radioStationSchema>;

export const readRadio = httpCall({
  summary: 'The radio station, its current title and the last ones',
  method: 'GET',
  path: '/radio',
  access: 'member',
  answer: radioStationSchema,
});

export const radioFull = phrase('radio.full', 'The radio is full right now. Try again later.');
export const radioOffAir = phrase('radio.offAir', 'The station is off the air.');
