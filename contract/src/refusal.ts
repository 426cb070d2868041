import { z } from 'zod';

export const REFUSAL_STATUS = {
  invalid: 400,
  unauthorized: 401,
  bad_credentials: 401,
  banned: 403,
  adblock: 403,
  muted: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  update_required: 426,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalSchema = z.object({
  error: z.enum(Object.keys(REFUSAL_STATUS) as [RefusalCode, ...RefusalCode[]]),
  message: z.string(),
  banReason: z.string().nullable().optional(),
  banUntil: z.string().nullable().optional(),
  retryAfterSec: z.number().optional(),
});

export type RefusalBody = z.infer<typeof refusalSchema>;

export const AD_LOCK_NOTE = 'Writing is disabled while an ad blocker is active.';
