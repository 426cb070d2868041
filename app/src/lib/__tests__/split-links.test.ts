import fc from 'fast-check';

import { splitLinks } from '../split-links';

const linksIn = (text) => splitLinks(text).flatMap((piece) => (piece.isLink ? [piece.text] : []));

it('finds http(s) links and leaves the punctuation around them', () => {
  expect(linksIn('See (https://example.org/a_(b)), or HTTP://example.org.')).toEqual([
    'https://example.org/a_(b)',
    'HTTP://example.org',
  ]);
});

it('makes a link of nothing else', () => {
  const text = 'javascript:alert(1) ftp://a.org //a.org a.org me@a.org mailto:me@a.org <img src=x>';
  expect(linksIn(text)).toEqual([]);
});

it('gives back the text as typed', () => {
  const part = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.constantFrom(' ', '\n'));
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const text = parts.join('');
      expect(
        splitLinks(text)
          .map((piece) => piece.text)
          .join(''),
      ).toBe(text);
      linksIn(text).forEach((link) => expect(link).toMatch(/^https?:\/\//i));
    }),
    { seed: 7 },
  );
});
