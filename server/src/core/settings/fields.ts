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

// A pattern, so that reading the settings does not load the code page tables.
const CODE_PAGE =
  /^(utf-?8|latin[1-9]|(cp|win(dows)?)-?(125[0-8]|874|9(32|36|49|50))|cp(437|85[0257]|866)|iso-?8859-\d{1,2}|koi8-?[ru]|gb(k|2312|18030)|big5|shift[_-]jis|euc-(jp|kr)|tis-?620)$/i;

export const codePage = looseText.refine(
  (name) => CODE_PAGE.test(name),
  'Write a code page such as utf8, cp1250 or cp1251.',
);
