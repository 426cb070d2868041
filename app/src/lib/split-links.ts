import { withoutDirectionControls } from '@rpg/contract/bidi';
import LinkifyIt, { type Match } from 'linkify-it';

export interface TextPiece {
  text: string;
  /** Where it leads, or null for plain text. */
  url: string | null;
}

/** Bounds the finder's work for each word, so that the whole grows only with the text's length. */
export const LONGEST_LINK = 2048;

const NEWER_DOMAINS = 'app blog club dev fun games link live online site store tech top wiki xyz';
// Making it compiles large patterns, which most screens never need.
let finder: LinkifyIt | undefined;
const linkFinder = () => (finder ??= new LinkifyIt().tlds(NEWER_DOMAINS.split(' '), true));
/** Every link has a scheme, or a dot inside a word. */
const MAY_HOLD_LINK = /:\/\/|[^\s.]\.[^\s.]/;

// The finder reads on through these, although no address that people share holds them.
const LINK_ENDS = [
  /\s/u,
  /\p{Cf}/u,
  // A closing BBCode tag.
  /\[\//u,
  // The punctuation of other scripts, but for what occurs inside titles.
  /(?![!-~\p{Pd}·・’])\p{P}/u,
  // Chinese and Japanese put no space before an address.
  /[\u3040-\u9FFF](?=https?:\/\/)/u,
];
const BOUNDARY = new RegExp(`(${LINK_ENDS.map(({ source }) => source).join('|')})`, 'iu');

const PLAIN_HOST = /^[\p{L}\p{M}\p{N}.-]+(:\d+)?$/u;
const mixesAlphabets = (label: string) => /[a-z]/i.test(label) && /[\u0370-\u052F]/.test(label);

/** Refuses `https://bank.com@evil.com`, symbols that pass for a slash, and look-alike letters. */
function readsAsItsHost(url: string): boolean {
  const host = url.split(/[/?#]/)[2] ?? '';
  return PLAIN_HOST.test(host) && !host.split('.').some(mixesAlphabets);
}

/** Many file names end like a country's domain: README.md, main.py. */
const BARE_ADDRESS = /^www\.|\/|\.(com|net|org|gg)$/i;

function urlOf({ schema, raw }: Match): string | null {
  const isWeb = schema ? /^https?:$/.test(schema) : BARE_ADDRESS.test(raw);
  const url = schema ? raw : `https://${raw}`;
  return isWeb && readsAsItsHost(url) ? url : null;
}

const matchesIn = (word: string): Match[] =>
  (word.length <= LONGEST_LINK && MAY_HOLD_LINK.test(word) && linkFinder().match(word)) || [];

/** Cuts text into plain pieces and http(s) links. Only its direction controls are left out. */
export function splitLinks(typed: string): TextPiece[] {
  const text = withoutDirectionControls(typed);
  const pieces: TextPiece[] = [];
  let plainFrom = 0;
  let wordAt = 0;
  for (const word of MAY_HOLD_LINK.test(text) ? text.split(BOUNDARY) : []) {
    for (const match of matchesIn(word)) {
      const url = urlOf(match);
      if (!url) continue;
      pieces.push({ text: text.slice(plainFrom, wordAt + match.index), url: null });
      pieces.push({ text: match.raw, url });
      plainFrom = wordAt + match.lastIndex;
    }
    wordAt += word.length;
  }
  pieces.push({ text: text.slice(plainFrom), url: null });
  return pieces.filter((piece) => piece.text !== '');
}
