import { z } from 'zod';

import { httpCall } from './call';

export const radioStationSchema = z.object({
  name: z.string(),
  /** Null while the community has no radio. Never a playlist file. */
  streamUrl: z.string().nullable(),
  /** What is playing, if the stream says. */
  title: z.string().nullable(),
});

export type RadioStation = z.infer<typeof radioStationSchema>;

export const readRadio = httpCall({
  summary: 'The radio station and its current title',
  method: 'GET',
  path: '/radio',
  access: 'member',
  answer: radioStationSchema,
});
