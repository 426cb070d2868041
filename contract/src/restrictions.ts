import { z } from 'zod';

import { phrase } from './phrase';

/** What a website may keep a member from doing. `post` covers the forum and the chatboxes. */
export const restrictionSchema = z.enum(['post', 'sendMessages', 'receiveMessages']);
export type Restriction = z.infer<typeof restrictionSchema>;
export type WriteRestriction = Exclude<Restriction, 'receiveMessages'>;

export const RESTRICTION_NOTES = {
  post: phrase(
    'restriction.post',
    'Your website account cannot post, or its posts need approval, so posting is off here too.',
  ),
  sendMessages: phrase(
    'restriction.sendMessages',
    'Your website account cannot send private messages, so they are off here too.',
  ),
  receiveMessages: phrase(
    'restriction.receiveMessages',
    'This member does not accept private messages.',
  ),
};
