import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { NotificationKind } from '@rpg/contract/notifications';

interface KindWording {
  label: MessageDescriptor;
  hint: MessageDescriptor;
  several: (count: number) => string;
  /** Stands in for private text wherever a bystander could read it. */
  discreet?: MessageDescriptor;
}

export const KIND_WORDING: Record<NotificationKind, KindWording> = {
  pm: {
    label: msg`Private messages`,
    hint: msg`When a member writes to you`,
    several: (count) =>
      plural(count, { one: '# new private message', other: '# new private messages' }),
    discreet: msg`New private message`,
  },
  mention: {
    label: msg`Mentions`,
    hint: msg`When someone names you in a chatbox`,
    several: (count) => plural(count, { one: '# new mention', other: '# new mentions' }),
    discreet: msg`Open the chatbox to read it.`,
  },
  live: {
    label: msg`Live stream`,
    hint: msg`When the community goes live`,
    several: (count) => plural(count, { one: '# new live stream', other: '# new live streams' }),
  },
  forumReply: {
    label: msg`Forum replies`,
    hint: msg`When someone posts right after you`,
    several: (count) => plural(count, { one: '# new reply', other: '# new replies' }),
  },
  push: {
    label: msg`Push messages`,
    hint: msg`Announcements from the admins`,
    several: (count) => plural(count, { one: '# new push message', other: '# new push messages' }),
  },
  report: {
    label: msg`Your reports`,
    hint: msg`When the staff answer a report or request of yours`,
    several: (count) =>
      plural(count, { one: '# new answer from the staff', other: '# new answers from the staff' }),
  },
  sms: {
    label: msg`SMS`,
    hint: msg`When you get an SMS in the game`,
    several: (count) => plural(count, { one: '# new SMS message', other: '# new SMS messages' }),
    discreet: msg`New SMS in the game`,
  },
  payment: {
    label: msg`Daily payments`,
    hint: msg`Yesterday's payments, for admins`,
    several: (count) =>
      plural(count, { one: '# new payment report', other: '# new payment reports' }),
    discreet: msg`New payment report`,
  },
  restart: {
    label: msg`Server restart`,
    hint: msg`When the game server restarts`,
    several: (count) => plural(count, { one: '# new restart', other: '# new restarts' }),
  },
};
