import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import { GAME_NOTIFICATIONS_ON } from './game-notifications';
import { codedSchema, phrase } from './phrase';
import {
  doneSchema,
  externalIdSchema,
  listOf,
  serialIdSchema,
  timeInputSchema,
  timeSchema,
} from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

export const NOTIFICATION_PAGE_SIZE = 100;
export const NOTIFICATION_MAX_AGE_MS = 72 * 60 * 60 * 1000;

/** Exactly 72 hours old is still fresh. Both times are the server's, in milliseconds. */
export const isFresh = (createdAt: number, now: number): boolean =>
  now - createdAt <= NOTIFICATION_MAX_AGE_MS;

const GAME_KINDS = ['sms', 'payment', 'restart'] as const;
export const NOTIFICATION_KINDS = [
  'pm',
  'mention',
  'live',
  'forumReply',
  'push',
  'report',
  ...GAME_KINDS,
] as const;

const kindSchema = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.infer<typeof kindSchema>;

export const isKindAvailable = (kind: NotificationKind): boolean =>
  GAME_NOTIFICATIONS_ON || !GAME_KINDS.some((gameKind) => gameKind === kind);

export const notificationSchema = z.object({
  id: z.string(),
  kind: kindSchema,
  title: z.string(),
  body: z.string(),
  /** Set where `title` or `body` is a sentence of ours, and not someone's own words. */
  titlePhrase: codedSchema.nullable(),
  bodyPhrase: codedSchema.nullable(),
  /** What a tap opens: a route of the app, or a live stream's web address. */
  link: z.string().nullable(),
  createdAt: timeSchema,
});

export type InboxItem = z.infer<typeof notificationSchema>;

const inboxPageSchema = listOf(notificationSchema).extend({
  /** The server's clock, by which the app judges age. */
  now: timeSchema,
  /** The highest id that the server holds for anyone. It falls when a backup is restored. */
  latestId: z.string(),
});

export type InboxPage = z.infer<typeof inboxPageSchema>;

export const readInbox = httpCall({
  summary: "The caller's notifications of the last 72 hours, oldest first",
  method: 'GET',
  path: '/notifications',
  access: 'member',
  query: z.object({ after: serialIdSchema.or(z.literal('0')).optional() }),
  answer: inboxPageSchema,
});

const listedSchema = notificationSchema.extend({ read: z.boolean() });
export type ListedNotification = z.infer<typeof listedSchema>;

export const readLatestNotifications = httpCall({
  summary: "The caller's newest notifications, newest first",
  method: 'GET',
  path: '/notifications/latest',
  access: 'member',
  answer: listOf(listedSchema),
});

export const markNotificationsRead = httpCall({
  summary: 'Mark notifications as read, on all devices',
  method: 'POST',
  path: '/notifications/read',
  access: 'member',
  lock: 'open',
  body: z.object({ ids: z.array(serialIdSchema).min(1).max(NOTIFICATION_PAGE_SIZE) }),
  answer: doneSchema,
});

export const registerDevice = httpCall({
  summary: 'Learn where a device that is new to the member starts reading the inbox',
  method: 'POST',
  path: '/notifications/registration',
  access: 'member',
  lock: 'open',
  answer: z.object({ confirmedId: z.string() }),
});

export const confirmDelivery = httpCall({
  summary: 'Confirm that the notifications up to an id have been shown',
  method: 'POST',
  path: '/notifications/receipt',
  access: 'member',
  lock: 'open',
  body: z.object({ throughId: serialIdSchema }),
  answer: doneSchema,
});

/** The inbox gained or lost something. Each app waits a random part of `spreadMs`, then reads it. */
export const inboxChanged = serverEvent<{ spreadMs: number }>('notifications.changed');

const togglesSchema = z.object({
  pm: z.boolean(),
  mention: z.boolean(),
  live: z.boolean(),
  forumReply: z.boolean(),
  push: z.boolean(),
  report: z.boolean(),
  sms: z.boolean(),
  payment: z.boolean(),
  restart: z.boolean(),
} satisfies Record<NotificationKind, z.ZodBoolean>);

const prefsSchema = togglesSchema.extend({ userId: z.string() });

export type NotificationToggles = z.infer<typeof togglesSchema>;
export type NotificationPref = z.infer<typeof prefsSchema>;

const prefsCall = {
  path: '/me/notification-prefs',
  access: 'member',
  answer: prefsSchema,
} as const;

export const readNotificationPrefs = httpCall({
  summary: 'Which notifications the caller wants',
  method: 'GET',
  ...prefsCall,
});

export const changeNotificationPrefs = httpCall({
  summary: 'Change the toggles named in the body',
  method: 'PUT',
  lock: 'open',
  body: togglesSchema.partial(),
  ...prefsCall,
});

export const kindUnavailable = phrase('notifications.unavailable', 'Not available yet.');
export const channelIsLive = phrase<{ name: string }>('live.title', '{name} is live');
export const tapToWatch = phrase('live.untitled', 'Tap to watch the stream.');

const eventSchema = z
  .object({
    id: externalIdSchema,
    kind: z.enum(['live', ...GAME_KINDS]),
    createdAt: timeInputSchema,
    userId: externalIdSchema.nullish(),
    title: textSchema(TEXT_LIMITS.pushTitle),
    body: textSchema(TEXT_LIMITS.pushBody),
    /** Where the stream can be watched. */
    url: z
      .url({ protocol: /^https?$/, normalize: true })
      .max(2000)
      .nullish(),
  })
  .refine((event) => event.kind !== 'sms' || event.userId, {
    path: ['userId'],
    error: 'An SMS needs the id of its recipient.',
  });

export type OutsideEvent = z.infer<typeof eventSchema>;

const outcomeSchema = z.enum(['notified', 'repeated', 'too_old', 'switched_off']);
export type EventOutcome = z.infer<typeof outcomeSchema>;

export const ingestEvent = httpCall({
  summary: 'Report a live stream, an SMS, the daily payments or a restart',
  method: 'POST',
  path: '/events',
  access: 'ingest',
  lock: 'open',
  body: eventSchema,
  answer: z.object({ outcome: outcomeSchema }),
});
