import { I18n, type MessageDescriptor, type MessageOptions } from '@lingui/core';
import { type CompiledMessage, compileMessage } from '@lingui/message-utils/compileMessage';

import { isolate } from './bidi';

type Values = Record<string, unknown>;

const fixedNames = new Map<string, () => { message: string }>();

/** Declares a name that travels in English, where the app goes by it, and is worded when shown. */
export function fixedName(english: string, word: () => { message: string }): string {
  fixedNames.set(english, word);
  return english;
}

export const shownName = (name: string): string => fixedNames.get(name)?.().message ?? name;

// Lingui decodes escapes such as \u0041 in the finished sentence, so a backslash is given as one.
const asText = (value: unknown): unknown =>
  typeof value === 'string' ? isolate(shownName(value)).replaceAll('\\', '\\u005c') : value;

/** Every value placed in a sentence stays plain text, and is isolated from the words around it. */
class Translator extends I18n {
  override _(id: string | MessageDescriptor, values?: Values, options?: MessageOptions): string {
    if (typeof id !== 'string') return this._(id.id, id.values ?? values, { message: id.message });
    const entries = Object.entries(values ?? {}).map(([name, value]) => [name, asText(value)]);
    return super._(id, Object.fromEntries(entries), options);
  }
}

const compiled = new Map<string, CompiledMessage>();

function compileOnce(message: string): CompiledMessage {
  if (!compiled.has(message)) compiled.set(message, compileMessage(message));
  return compiled.get(message)!;
}

/** English is the source text and needs no catalogue. The server never leaves it. */
export const i18n: I18n = new Translator({ locale: 'en', messages: { en: {} } });
i18n.setMessagesCompiler(compileOnce);
