import { type Coded, codedOf, type Wording } from '@rpg/contract/phrase';

/** The JSON that is stored beside a sentence's English. Null for someone's own words. */
export function toStoredPhrase(wording: Wording): string | null {
  const coded = codedOf(wording);
  return coded && JSON.stringify(coded);
}

export const fromStoredPhrase = (stored: string | null): Coded | null =>
  stored === null ? null : JSON.parse(stored);
