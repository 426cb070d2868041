import fc from 'fast-check';
import LinkifyIt from 'linkify-it';

import { LONGEST_LINK, splitLinks } from '../split-links';

const linksIn = (text) => splitLinks(text).flatMap(({ url }) => url ?? []);
const shown = (text) =>
  splitLinks(text)
    .map((piece) => piece.text)
    .join('');

it.each([
  ['See (https://example.org/a_(b)), ok', 'https://example.org/a_(b)'],
  ['HTTP://example.org.', 'HTTP://example.org'],
  ['https://example.com/a。下一句', 'https://example.com/a'],
  ['请看https://example.com/a，谢谢', 'https://example.com/a'],
  ['«https://example.com/a»', 'https://example.com/a'],
  ['https://example.com/a، ثم', 'https://example.com/a'],
  ['https://ja.wikipedia.org/wiki/東京', 'https://ja.wikipedia.org/wiki/東京'],
  ['https://пример.рф/1939–45', 'https://пример.рф/1939–45'],
  ['[img]https://example.com/a.png[/img]', 'https://example.com/a.png'],
  ['https://example.com/?a[b]=1', 'https://example.com/?a[b]=1'],
  ['https://example.com/@ann', 'https://example.com/@ann'],
  ['go to www.example.pl!', 'https://www.example.pl'],
  ['discord.gg/abc', 'https://discord.gg/abc'],
  ['example.com', 'https://example.com'],
])('finds the address in %s', (text, url) => expect(linksIn(text)).toEqual([url]));

it.each([
  'javascript:alert(1) ftp://a.org //a.org <img src=x>',
  'me@a.org ann.org@a.org mailto:me@a.org',
  'README.md main.py start.sh v1.2.3 play.example.com:7777',
  'https://bank.com@evil.com',
  'https://bank.com∕login.evil.com',
  'https://\u0430pple.com',
])('finds no link in %s', (text) => expect(linksIn(text)).toEqual([]));

it('leaves out the controls that would make a link read as another address', () => {
  expect(splitLinks('\u202Ehttps://evil.com/\u202Emoc.knab')).toEqual([
    { text: 'https://evil.com/moc.knab', url: 'https://evil.com/moc.knab' },
  ]);
});

const fragment = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.webUrl(),
  fc.constantFrom(...' \n.@/([。\u202E\u200B\uD800', 'http://', 'www.', '.com', 'xn--', '[/'),
);

it('gives back any text as typed, with each link leading where it reads', () => {
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 30 }), (parts) => {
      const text = parts.join('');
      expect(shown(text)).toBe(text.replace(/[\u202A-\u202E\u2066-\u2069]/g, ''));
      for (const piece of splitLinks(text).filter(({ url }) => url)) {
        expect(piece.url).toMatch(/^https?:\/\/[^\s\u200B]+$/i);
        expect([piece.text, `https://${piece.text}`]).toContain(piece.url);
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});

it('hands the finder each character once at most, in words of bounded length', () => {
  const match = jest.spyOn(LinkifyIt.prototype, 'match');
  fc.assert(
    fc.property(fc.array(fragment, { minLength: 1, maxLength: 3 }), fc.nat(2000), (parts, n) => {
      const text = parts.join('').repeat(n);
      match.mockClear();
      splitLinks(text);
      const lengths = match.mock.calls.map(([word]) => word.length);
      expect(lengths.reduce((sum, length) => sum + length, 0)).toBeLessThanOrEqual(text.length);
      expect(lengths.every((length) => length <= LONGEST_LINK)).toBe(true);
    }),
    { seed: 7, numRuns: 40 },
  );
});
