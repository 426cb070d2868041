import { hash } from 'node:crypto';

import { type Catalogue, type Language, SOURCE_LANGUAGE } from '@rpg/contract/community';

import { type OwnerFiles, readOwnerFile } from '../../../core/owner-file';
import { languageFiles, languageOfFile, languageParser } from './language-file';
import { type Messages, readPoFile, shippedLanguages, shippedMessages } from './po-file';

export function languageName(code: string): string {
  const name = new Intl.DisplayNames([code], { type: 'language' }).of(code) ?? code;
  return name.replace(/^./u, (first) => first.toLocaleUpperCase(code));
}

/** The languages on offer: the package's catalogues, under the owner's files. */
export async function watchCatalogues(files: OwnerFiles) {
  const translated = shippedLanguages().filter((code) => code !== SOURCE_LANGUAGE);
  const owned = await files.watchEach(
    () => languageFiles(files.dir),
    (name) => {
      const messages = readOwnerFile(files.dir, name, languageParser(name));
      files.warnOf(name, languageParser(name, { strict: true }));
      return messages;
    },
  );

  function correctionsTo(code: string): Messages {
    const found = [...owned.current].filter(([name]) => languageOfFile(name) === code);
    return Object.assign({}, ...found.map(([, messages]) => messages));
  }

  function describe(code: string): Language {
    const corrections = Object.entries(correctionsTo(code)).flat().join('\n');
    const content = (translated.includes(code) ? readPoFile(code) : '') + corrections;
    const revision = content && hash('sha256', content).slice(0, 12);
    return { code, name: languageName(code), revision };
  }

  let listed: Language[] | undefined;
  owned.onChange(() => (listed = undefined));

  function list(): Language[] {
    const added = [...owned.current.keys()].flatMap((name) => languageOfFile(name) ?? []);
    listed ??= [...new Set([SOURCE_LANGUAGE, ...translated, ...added])].sort().map(describe);
    return listed;
  }

  function read(code: string): Catalogue | undefined {
    const revision = list().find((language) => language.code === code)?.revision;
    if (revision === undefined) return undefined;
    const shipped = translated.includes(code) ? shippedMessages(code) : {};
    return { code, revision, messages: { ...shipped, ...correctionsTo(code) } };
  }

  return { list, read, onChange: owned.onChange };
}
