import { SOURCE_LANGUAGE } from '@rpg/contract/community';
import { stringify } from 'yaml';

import { OwnerError } from '../core/refusal';
import { languageCodeOf } from '../core/settings/brand';
import { shippedLanguages, shippedMessages } from '../features/community/languages/po-file';

/** Prints a whole language in the form of an owner's language file. */
export function printPhrases(typed = SOURCE_LANGUAGE): void {
  const code = languageCodeOf(typed) ?? '';
  if (!shippedLanguages().includes(code))
    throw new OwnerError(`Choose one of ${shippedLanguages().join(', ')}.`);
  const translated = shippedMessages(code);
  const lines = Object.entries(shippedMessages(SOURCE_LANGUAGE)).map(([id, english]) => [
    english,
    translated[id] ?? english,
  ]);
  process.stdout.write(stringify(Object.fromEntries(lines), { lineWidth: 0 }));
}
