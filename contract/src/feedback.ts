import { z } from 'zod';

import { httpCall } from './call';
import { phrase } from './phrase';
import {
  clientKeySchema,
  listOf,
  pageQuery,
  serialParams,
  storableSchema,
  timeSchema,
} from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

export const FEEDBACK_PAGE_SIZE = 20;
export const DEVICE_INFO_LIMIT = 1000;

const contactTypeSchema = z.enum(['bug', 'idea']);
/** A report about an ad comes from the slot, not from Contact. */
const sentTypeSchema = z.enum([...contactTypeSchema.options, 'ad']);
const statusSchema = z.enum(['open', 'handled']);

const feedbackSchema = z.object({
  id: z.string(),
  userId: z.string(),
  username: z.string(),
  /** A request for erasure reaches the admins through the same inbox. */
  type: z.enum([...sentTypeSchema.options, 'erasure']),
  subject: z.string(),
  text: z.string(),
  deviceInfo: z.string().nullable(),
  createdAt: timeSchema,
  handled: z.object({ byName: z.string(), at: timeSchema }).nullable(),
  /** Why a request for erasure was declined. */
  declineReason: z.string().nullable(),
});

const feedbackRequestSchema = z.object({
  type: sentTypeSchema,
  subject: textSchema(TEXT_LIMITS.feedbackSubject),
  text: textSchema(TEXT_LIMITS.feedbackText),
  deviceInfo: storableSchema(DEVICE_INFO_LIMIT).nullish(),
  clientKey: clientKeySchema,
});

export type ContactType = z.infer<typeof contactTypeSchema>;
export type FeedbackStatus = z.infer<typeof statusSchema>;
export type Feedback = z.infer<typeof feedbackSchema>;
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;

export const sendFeedback = httpCall({
  summary: 'Send a bug report, an idea or a report about an ad to the admins',
  method: 'POST',
  path: '/feedback',
  access: 'member',
  lock: 'open',
  body: feedbackRequestSchema,
  answer: feedbackSchema.omit({ username: true, handled: true, declineReason: true }),
});

export const listFeedback = httpCall({
  summary: 'Open or handled feedback, newest first',
  method: 'GET',
  path: '/admin/feedback',
  access: ['support'],
  query: pageQuery.extend({ status: statusSchema.default('open') }),
  answer: listOf(feedbackSchema),
});

export const markFeedback = httpCall({
  summary: 'Mark feedback as handled, or reopen it',
  method: 'PATCH',
  path: '/admin/feedback/:id',
  access: ['support'],
  lock: 'open',
  params: serialParams,
  body: z.object({ handled: z.boolean() }),
  answer: feedbackSchema,
});

export const declineErasure = httpCall({
  summary: 'Decline a request for erasure, with a reason that the member is told',
  method: 'POST',
  path: '/admin/feedback/:id/decline',
  access: ['support'],
  lock: 'open',
  publishes: ['reason'],
  params: serialParams,
  body: z.object({ reason: textSchema(TEXT_LIMITS.reason) }),
  answer: feedbackSchema,
});

export const feedbackNotFound = phrase('feedback.notFound', 'The feedback was not found.');
export const erasureStaysOpen = phrase(
  'erasure.staysOpen',
  'A request for erasure stays open until it is carried out or declined.',
);
export const erasureDeclined = phrase('erasure.declined', 'Your request for erasure was declined');
