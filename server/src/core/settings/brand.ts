import { toHex } from 'color2k';
import { z } from 'zod';

import { looseText, webAddress } from './fields';

const COLOR_FORM = 'Write a colour, such as #c2185b or teal.';
const LANGUAGE_FORM = 'Write a language code, such as ru or pt-BR.';

const parsedBy = (parse: (text: string) => string | undefined, form: string) =>
  z
    .string(form)
    .trim()
    .transform((text, context) => {
      const value = parse(text);
      if (!value) context.addIssue({ code: 'custom', message: form });
      return value ?? z.NEVER;
    });

function opaqueHex(text: string): string | undefined {
  try {
    const hex = toHex(text.toLowerCase().replace(/^(?=[\da-f]{6}$)/, '#'));
    return /^#[\da-f]{6}$/.test(hex) ? hex : undefined;
  } catch {
    return undefined;
  }
}

/** `PT_br` gives `pt-BR`. */
export function languageCodeOf(text: string): string | undefined {
  try {
    return /^[a-z]{2,3}([-_]|$)/i.test(text)
      ? Intl.getCanonicalLocales(text.replaceAll('_', '-'))[0]
      : undefined;
  } catch {
    return undefined;
  }
}

export const languageSetting = parsedBy(languageCodeOf, LANGUAGE_FORM).default('en');

export const brandSettings = z
  .strictObject({
    color: parsedBy(opaqueHex, COLOR_FORM).optional(),
    logo: looseText
      .refine(
        (name) => !/^[/\\]|:|\.\./.test(name),
        'Put the picture in the data folder, and write its name here, such as logo.png.',
      )
      .optional(),
    links: z
      .strictObject({ website: webAddress, discord: webAddress, shop: webAddress })
      .partial()
      .prefault({}),
  })
  .prefault({});
