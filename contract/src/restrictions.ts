import { z } from 'zod';

import { phrase } from './phrase';

/**
 * What a website may keep a member from doing. `post` covers the forum and the chatboxes. `postInApp`
 * leaves them the website's own boards, where it can hold their posts for approval.
 */
export const restrictionSchema = z.enum(['post', 'postInApp', 'sendMessages', 'receiveMessages']);
export type Restriction = z.infer<typeof restrictionSchema>;
export type WriteRestriction = Exclude<Restriction, 'receiveMessages'>;

export const isRestricted = (held: readonly string[], asked: Restriction): boolean =>
  held.includes(asked) || (asked === 'postInApp' && held.includes('post'));

const cannotPost = phrase(
  'restriction.post',
  'Your website account cannot post, or its posts need approval, so posting is off here too.',
);

export const RESTRICTION_NOTES = {
  post: cannotPost,
  postInApp: cannotPost,
  sendMessages: phrase(
    'restriction.sendMessages',
    'Your website account cannot send private messages, so they are off here too.',
  ),
  receiveMessages: phrase(
    'restriction.receiveMessages',
    'This member does not accept private messages.',
  ),
};
