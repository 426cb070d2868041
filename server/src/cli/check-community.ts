import { SOURCE_LANGUAGE } from '@rpg/contract/community';

import { readOwnerFile } from '../core/owner-file';
import { OwnerError } from '../core/refusal';
import type { Settings } from '../core/settings/settings';
import { brandFill, type Look } from '../features/community/icons';
import {
  languageFiles,
  languageOfFile,
  languageParser,
} from '../features/community/languages/language-file';
import { shippedLanguages, shippedMessages } from '../features/community/languages/po-file';
import { readLogo } from '../features/community/logo';

export const readLook = async (dir: string, { color, logo }: Settings['brand']): Promise<Look> => ({
  color,
  logo: logo ? await readLogo(dir, logo) : undefined,
});

export async function checkBrand(dir: string, brand: Settings['brand']): Promise<string[] | null> {
  const look = await readLook(dir, brand);
  const fill = brandFill(look);
  const lines = [
    look.color && (fill === look.color ? fill : `${look.color}, as ${fill} under white text`),
    look.logo && `${brand.logo} is readable`,
    ...Object.values(brand.links),
  ].filter((line) => line !== undefined);
  return lines.length > 0 ? lines : null;
}

export function checkLanguages(dir: string, language: string): string[] {
  const files = languageFiles(dir);
  const total = Object.keys(shippedMessages(SOURCE_LANGUAGE)).length;
  const lines = files.map((name) => {
    const messages = readOwnerFile(dir, name, languageParser(name, { strict: true }));
    return `${name} words ${Object.keys(messages).length} of ${total} sentences`;
  });
  const offered = [...new Set([...shippedLanguages(), ...files.map(languageOfFile)])].sort();
  const baseOf = (code = '') => code.split('-')[0];
  if (offered.some((code) => baseOf(code) === baseOf(language)))
    return [`${language}, out of ${offered.join(', ')}`, ...lines];
  throw new OwnerError(
    `language: Choose one of ${offered.join(', ')}, or add languages/${language}.yaml.`,
  );
}
