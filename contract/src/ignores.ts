import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import { phrase } from './phrase';
import { externalParams, listOf } from './shapes';

export const IGNORE_LIMIT = 500;

const ignoredSchema = z.object({ userId: z.string(), username: z.string() });
export type IgnoredMember = z.infer<typeof ignoredSchema>;

const answer = listOf(ignoredSchema);
const change = {
  path: '/me/ignored/:id',
  access: 'member',
  lock: 'open',
  params: externalParams,
  answer,
} as const;

export const listIgnored = httpCall({
  summary: 'The members whom the caller ignores',
  method: 'GET',
  path: '/me/ignored',
  access: 'member',
  answer,
});

export const ignoreMember = httpCall({ summary: 'Ignore a member', method: 'PUT', ...change });
export const unignoreMember = httpCall({
  summary: 'Stop ignoring a member',
  method: 'DELETE',
  ...change,
});

export const ignoredChanged = serverEvent<IgnoredMember[]>('ignored.changed');

export const cannotIgnoreSelf = phrase('ignore.self', 'You cannot ignore yourself.');
export const cannotIgnoreStaff = phrase('ignore.staff', 'Staff cannot be ignored.');
export const ignoresTooMany = phrase<{ limit: number }>(
  'ignore.tooMany',
  'You can ignore at most {limit, plural, one {# member} other {# members}}.',
);
