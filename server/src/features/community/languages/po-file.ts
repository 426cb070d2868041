import { readdirSync, readFileSync } from 'node:fs';

import { generateMessageId } from '@lingui/message-utils/generateMessageId';
import PO from 'pofile';

import { packageFile } from '../../../core/package-files';

/** Sentences in ICU syntax, by id. */
export type Messages = Record<string, string>;

export const shippedLanguages = (): string[] =>
  readdirSync(packageFile('app', 'locales')).flatMap((name) => /^(.+)\.po$/.exec(name)?.[1] ?? []);

export const readPoFile = (code: string): string =>
  readFileSync(packageFile('app', 'locales', `${code}.po`), 'utf8');

const read = new Map<string, Messages>();

/** A catalogue that comes with the package, without the sentences that it has not translated. */
export function shippedMessages(code: string): Messages {
  if (!read.has(code)) {
    const items = PO.parse(readPoFile(code)).items.filter(
      ({ obsolete, msgstr }) => !obsolete && msgstr[0],
    );
    const entries = items.map(({ extractedComments, msgid, msgctxt, msgstr }) => [
      extractedComments.includes('js-lingui-explicit-id')
        ? msgid
        : generateMessageId(msgid, msgctxt ?? ''),
      msgstr[0],
    ]);
    read.set(code, Object.fromEntries(entries));
  }
  return read.get(code)!;
}
