import { z } from 'zod';

export const webAddress = z.url({
  protocol: /^https?$/,
  error: 'Write a full address that starts with https:// or http://.',
});

/** Text that YAML reads as a number when the owner writes it without quotes. */
export const looseText = z
  .union([z.string(), z.number()], {
    error: (issue) => (issue.input === undefined ? undefined : 'Write text here.'),
  })
  .transform((value) => String(value).trim())
  .pipe(z.string().min(1, 'Write text here.'));

/** One of a few words, in any letter case. */
export const word = <const Words extends readonly [string, ...string[]]>(words: Words) =>
  z.string().trim().toLowerCase().pipe(z.enum(words));

/** Also takes yes, no, on and off. */
export const flag = z.union([z.boolean(), z.stringbool()], { error: 'Write true or false.' });
