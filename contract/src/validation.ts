import type { z } from 'zod';

import { type Phrase, phrase } from './phrase';

const notValid = phrase('input.invalid', 'That is not valid. Check it and try again.');
export const tooLong = phrase<{ max: number }>(
  'input.tooLong',
  'Use at most {max, plural, one {# character} other {# characters}}.',
);
export const tooShort = phrase<{ min: number }>(
  'input.tooShort',
  'Use at least {min, plural, one {# character} other {# characters}}.',
);
export const blank = phrase('input.blank', 'Write something first.');
const tooHigh = phrase<{ max: number }>('input.tooHigh', 'Use {max, number} or less.');
const tooLow = phrase<{ min: number }>('input.tooLow', 'Use {min, number} or more.');

/** The second argument of zod's `refine`, for a rule whose sentence members may see. */
export const failsWith = (problem: () => Phrase) => ({
  error: () => problem().message,
  params: { problem },
});

/** What a member is told of a failed check. Zod's own messages are for developers. */
export function problemOf({ issues: [issue] }: z.ZodError): Phrase {
  if (issue?.code === 'custom' && issue.params?.problem) return issue.params.problem();
  if (issue?.code === 'too_big' && issue.inclusive) {
    const max = Number(issue.maximum);
    if (issue.origin === 'string') return tooLong({ max });
    if (issue.origin === 'number') return tooHigh({ max });
  }
  if (issue?.code === 'too_small' && issue.inclusive) {
    const min = Number(issue.minimum);
    if (issue.origin === 'string') return min === 1 ? blank() : tooShort({ min });
    if (issue.origin === 'number') return tooLow({ min });
  }
  return notValid();
}
