import { z } from 'zod';

import { httpCall } from './call';
import { listOf, pageQuery, timeSchema } from './shapes';

/** The path of the backend's own DSN, and the one that Sentry's SDKs derive from it. */
export const CRASH_DSN_PATH = '/api/crash/1';
export const CRASH_ENVELOPE_PATH = '/api/crash/api/1/envelope/';

export const CRASH_RETENTION_DAYS = 90;

const crashGroupSchema = z.object({
  key: z.string(),
  appVersion: z.string(),
  /** The error's type, then its frames, innermost first. */
  stack: z.string(),
  /** That of the latest report. */
  device: z.string(),
  deviceCount: z.number(),
  count: z.number(),
  fatal: z.boolean(),
  firstAt: timeSchema,
  lastAt: timeSchema,
});

export type CrashGroup = z.infer<typeof crashGroupSchema>;

export const listCrashes = httpCall({
  summary: 'Crash reports grouped by stack and version, the latest first',
  method: 'GET',
  path: '/admin/crashes',
  access: ['support'],
  query: pageQuery,
  answer: listOf(crashGroupSchema),
});
