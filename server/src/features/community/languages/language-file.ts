import { existsSync, readdirSync } from 'node:fs';
import { basename, extname, join } from 'node:path';

import { SOURCE_LANGUAGE } from '@rpg/contract/community';
import { z } from 'zod';

import type { OwnerParser } from '../../../core/owner-file';
import { yamlParser } from '../../../core/owner-yaml';
import { languageCodeOf } from '../../../core/settings/brand';
import { looseText } from '../../../core/settings/fields';
import { translationProblem } from './placeholders';
import { type Messages, shippedMessages } from './po-file';

const FOLDER = 'languages';
const UNKNOWN = 'The app has no such sentence. Copy it from `rpg-community phrases`.';

export function languageFiles(dir: string): string[] {
  const folder = join(dir, FOLDER);
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names.filter((name) => /^[^.].*\.ya?ml$/i.test(name)).map((name) => `${FOLDER}/${name}`);
}

export const languageOfFile = (name: string) => languageCodeOf(basename(name, extname(name)));

/**
 * Reads `English sentence: translation` lines. Only `strict` refuses a sentence that the app lacks,
 * so that an upgrade which rewords one does not take the whole file out of service.
 */
export const languageParser =
  (name: string, { strict = false } = {}): OwnerParser<Messages> =>
  (text, modifiedAt) => {
    if (!languageOfFile(name))
      throw new Error('name the file after a language code, such as ru.yaml or pt-BR.yaml.');
    const source = Object.entries(shippedMessages(SOURCE_LANGUAGE));
    const known = new Set(source.map(([, english]) => english));
    const shape = z
      .record(z.string(), looseText, 'Write `English sentence: translation` on each line.')
      .superRefine((lines, context) => {
        for (const [english, translation] of Object.entries(lines)) {
          const message = known.has(english)
            ? translationProblem(english, translation)
            : strict && UNKNOWN;
          if (message) context.addIssue({ code: 'custom', path: [english], message });
        }
      })
      .default({});
    const lines = new Map(Object.entries(yamlParser(shape)(text, modifiedAt)));
    return Object.fromEntries(
      source.flatMap(([id, english]) => (lines.has(english) ? [[id, lines.get(english)!]] : [])),
    );
  };
