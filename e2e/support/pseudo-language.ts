import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { Page } from 'playwright-core';

const PLAIN = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ACCENTED = 'åƀçðêƒĝĥîĵķļɱñöþǫŕšţûṽŵẋýžÅƁÇÐÊƑĜĤÎĴĶĻṀÑÖÞǪŔŠŢÛṼŴẊÝŽ';
const EMPTY_CATALOGUE = 'messages:{en:{}}';
const DATE_WORDS =
  /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|Mon|Tue|Wed|Thu|Fri|Sat|Sun|AM|PM)\b/g;
const BETWEEN_PIECES = new RegExp(`[${ACCENTED}\\n·•…()“”\\u2066-\\u2069]|[,:.] `);

const accent = (text: string) =>
  text.replace(/[a-z]/gi, (letter) => ACCENTED[PLAIN.indexOf(letter)]!);

/** Gives the app a catalogue in which every letter is accented, so a plain one came from elsewhere. */
export async function loadPseudoLanguage(page: Page, sentences: Record<string, string>) {
  const entries = Object.entries(sentences).map(([id, text]) => [id, compileMessage(text, accent)]);
  const filled = `messages:{en:${JSON.stringify(Object.fromEntries(entries))}}`;
  await page.route('**/*.js', async (route) => {
    const body = (await (await route.fetch()).text()).replace(EMPTY_CATALOGUE, () => filled);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}

/** Matches the same words, accented or not. */
export function inEitherSpelling(words: string | RegExp): RegExp {
  const source =
    typeof words === 'string' ? `^${words.replace(/[^\w\s]/g, '\\$&')}$` : words.source;
  const loose = source.replace(/\\.|\[[^\]]*\]|[a-z]/gi, (token) =>
    token.length === 1 ? `[${token}${accent(token)}]` : token,
  );
  return new RegExp(loose, typeof words === 'string' ? '' : words.flags);
}

/** Collects what members, owners and the game wrote. English that comes with a code is left out. */
export function collectServerText(page: Page, into: Set<string>): void {
  const collect = (json: string) =>
    JSON.parse(json, function (key, value) {
      const isCoded = this[`${key}Phrase`] || (key === 'message' && this.code);
      if (typeof value === 'string' && !isCoded) into.add(value);
      // The game names a character's details, and the app capitalises them.
      if (key === 'details' && value)
        Object.keys(value).forEach((name) => into.add(name[0]!.toUpperCase() + name.slice(1)));
      return value;
    });
  page.on('response', (response) => {
    if (response.url().includes('/api/'))
      response
        .text()
        .then(collect)
        .catch(() => {});
  });
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      const event = /^42(\[.*)/s.exec(String(payload));
      if (event) collect(event[1]!);
    }),
  );
}

/** The runs of plain letters that are drawn or read aloud, apart from dates. */
export async function plainPieces(page: Page): Promise<string[]> {
  const texts: string[] =
    await page.evaluate(`[...document.body.querySelectorAll(':not(script, style, noscript, textarea)')]
    .flatMap((element) => [
      ...[...element.childNodes].filter((node) => node.nodeType === 3).map((node) => node.data),
      ...['aria-label', 'placeholder', 'alt', 'title'].map((name) => element.getAttribute(name) ?? ''),
    ])`);
  return texts
    .flatMap((text) => text.replace(DATE_WORDS, '\n').split(BETWEEN_PIECES))
    .map((piece) => piece.replace(/^[^a-z]+|[^a-z]+$/gi, ''))
    .filter((piece) => piece.length > 1);
}
