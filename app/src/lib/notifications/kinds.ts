import type { NotificationKind } from '@rpg/contract/notifications';

interface KindWording {
  label: string;
  hint: string;
  plural: string;
  /** Stands in for private text wherever a bystander could read it. */
  discreet?: string;
}

export const KIND_WORDING: Record<NotificationKind, KindWording> = {
  pm: {
    label: 'Private messages',
    hint: 'When a member writes to you',
    plural: 'private messages',
    discreet: 'New private message',
  },
  live: {
    label: 'Live stream',
    hint: 'When the community goes live',
    plural: 'live streams',
  },
  forumReply: {
    label: 'Forum replies',
    hint: 'When someone posts right after you',
    plural: 'replies',
  },
  push: {
    label: 'Push messages',
    hint: 'Announcements from the admins',
    plural: 'push messages',
  },
  report: {
    label: 'Your reports',
    hint: 'When the staff answer a report or request of yours',
    plural: 'answers from the staff',
  },
  sms: {
    label: 'SMS',
    hint: 'When you get an SMS in the game',
    plural: 'SMS messages',
    discreet: 'New SMS in the game',
  },
  payment: {
    label: 'Daily payments',
    hint: "Yesterday's payments, for admins",
    plural: 'payment reports',
    discreet: 'New payment report',
  },
  restart: {
    label: 'Server restart',
    hint: 'When the game server restarts',
    plural: 'restarts',
  },
};
