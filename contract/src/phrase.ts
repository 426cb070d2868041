import { z } from 'zod';

import { i18n } from './i18n';

/** A sentence as it travels and is stored. The reader words it in their own language. */
export const codedSchema = z.object({
  code: z.string(),
  data: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

export type Coded = z.infer<typeof codedSchema>;
type PhraseData = NonNullable<Coded['data']>;

export interface Phrase extends Coded {
  /** In English on the server, and in the member's language in the app. */
  message: string;
}

const sentences = new Map<string, string>();

/**
 * Declares a sentence that the server sends, in ICU syntax. Both arguments must be literals, for
 * the catalogue is extracted from them. A released code keeps its meaning and its data.
 */
export function phrase<Data extends PhraseData | void = void>(
  code: string,
  english: string,
): (data: Data) => Phrase {
  sentences.set(code, english);
  return (data) => ({
    code,
    ...(data ? { data } : {}),
    message: i18n._(code, data || {}, { message: english }),
  });
}

/** Words a coded sentence. `fallback` is the English sent with it, for a code that is unknown. */
export function translate(coded: Partial<Coded> | null | undefined, fallback: string): string {
  if (!coded?.code) return fallback;
  const message = sentences.get(coded.code);
  // The catalogue also knows the sentences of modules that the app has not loaded.
  if (!message && !Object.hasOwn(i18n.messages, coded.code)) return fallback;
  try {
    return i18n._(coded.code, coded.data, { message });
  } catch {
    // A date that is missing from the data makes Intl throw.
    return fallback;
  }
}

/** Text is either a sentence of ours, or someone's own words, which are never translated. */
export type Wording = Phrase | string;

export const textOf = (wording: Wording): string =>
  typeof wording === 'string' ? wording : wording.message;

export const codedOf = (wording: Wording): Coded | null =>
  typeof wording === 'string' ? null : { code: wording.code, data: wording.data };
