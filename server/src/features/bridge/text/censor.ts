import type { BridgeSite } from '../../../links/bridge/records';

const LETTER = String.raw`[\p{L}\p{N}]`;
// Bounded, so that one endless word cannot stall the server.
const WILDCARDS: Record<string, string> = {
  '*': `${LETTER}{0,40}`,
  '?': '.',
  ' ': String.raw`\s{0,8}`,
};

const patternOf = (word: string): string =>
  word
    .replace(/\*+/g, '*')
    .replace(/[\\^$.*+?()[\]{}|/ ]/g, (sign) => WILDCARDS[sign] ?? `\\${sign}`);

/** Replaces whole words, in any letter case, as the website does when it shows a text. */
export function censorOf(censors: BridgeSite['censors']): (text: string) => string {
  const rules = censors
    .filter(({ word }) => word.trim() !== '')
    .map(({ word, replacement }) => {
      const pattern = patternOf(word);
      return { pattern, whole: new RegExp(`^${pattern}$`, 'iu'), replacement };
    });
  if (rules.length === 0) return (text) => text;
  const any = rules.map(({ pattern }) => pattern).join('|');
  const words = new RegExp(`(?<!${LETTER})(?:${any})(?!${LETTER})`, 'giu');
  return (text) =>
    text.replace(
      words,
      (word) => word && (rules.find(({ whole }) => whole.test(word))?.replacement ?? word),
    );
}
