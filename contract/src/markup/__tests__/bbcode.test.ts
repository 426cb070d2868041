import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseBbcode, quoteOf } from '../bbcode';
import { MAX_DEPTH, MAX_ELEMENTS } from '../nodes';
import { nodesOf, plainText, previewText } from '../post';

const PICTURE = 'https://example.com/a.png';
const cell = (text, header = false) => ({ header, children: [text] });

test.each([
  ['[B]a[i]b[/I][/b]', { type: 'bold', children: ['a', { type: 'italic', children: ['b'] }] }],
  ['[u]a[/u]', { type: 'underline', children: ['a'] }],
  ['[s]a[/s]', { type: 'strike', children: ['a'] }],
  ['[color=#F80]a[/color]', { type: 'color', color: '#ff8800', children: ['a'] }],
  ['[color="Red"]a[/color]', { type: 'color', color: '#ff0000', children: ['a'] }],
  ['[size=999]a[/size]', { type: 'size', percent: 200, children: ['a'] }],
  ['[size=5]a[/size]', { type: 'size', percent: 150, children: ['a'] }],
  ['[center]\na\n[/center]', { type: 'align', align: 'center', children: ['a'] }],
  [`[url]${PICTURE}[/url]`, { type: 'link', url: PICTURE, children: [PICTURE] }],
  ['[url=www.a.com/?b=c]d[/url]', { type: 'link', url: 'https://www.a.com/?b=c', children: ['d'] }],
  [`[img]${PICTURE}[/img]`, { type: 'image', url: PICTURE }],
  ['[youtube]abcdefghijk[/youtube]', { type: 'video', url: 'https://youtu.be/abcdefghijk' }],
  ['https://youtu.be/abc', { type: 'video', url: 'https://youtu.be/abc' }],
  ['[code]\n [b]a[/b]\n[/code]', { type: 'code', text: ' [b]a[/b]' }],
  ['[spoiler=The end]a[/spoiler]', { type: 'spoiler', title: 'The end', children: ['a'] }],
  ['[hr][/hr]', { type: 'rule' }],
  ['[list=1]\n[*]a\n[*]b[/*]\n[/list]', { type: 'list', marker: 'number', items: [['a'], ['b']] }],
  [
    '[list][*][list=a][*]a[/list][*]b[/list]',
    {
      type: 'list',
      marker: 'bullet',
      items: [[{ type: 'list', marker: 'letter', items: [['a']] }], ['b']],
    },
  ],
  [
    '[table]\n[tr][th]a[/th][/tr]\n[tr][td]b[/td] [td]c[/td][/tr]\n[/table]',
    { type: 'table', rows: [[cell('a', true)], [cell('b'), cell('c')]] },
  ],
])('%j is one element', (source, element) => expect(parseBbcode(source)).toEqual([element]));

test('a quote nests, and keeps its author and the way back', () => {
  const inner = '[quote=Bob Ray]Hi[/quote]\nHello';
  const quoted = { type: 'quote', author: 'Bob Ray', postId: null, children: ['Hi'] };
  expect(parseBbcode(`${quoteOf({ id: '91', authorName: '[PD] Ann' }, inner)}Yes`)).toEqual([
    { type: 'quote', author: '[PD] Ann', postId: '91', children: [quoted, 'Hello'] },
    'Yes',
  ]);
});

test.each([
  '[blink a="b"]c[/blink]',
  '[B]never closed',
  'never opened[/b] [*]',
  '[color=constructor]a[/color]',
  '[url=javascript:alert(1)]a[/url]',
  '[url=https://bank.example@other.example]a[/url]',
  '[img]data:image/png;base64,AAAA[/img]',
  '[img]https://example.com/\u202Egnp.exe[/img]',
  '[code]never closed',
  '[table]a[tr][td]b[/td][/tr][/table]',
  '[list][*]a\n[*]b',
])('%j shows as typed', (source) => expect(parseBbcode(source)).toEqual([source]));

test('a broken tag leaves those around and inside it working', () => {
  expect(parseBbcode('[b]a[i]b[/b][/i] [size=x][u]c[/u][/size]')).toEqual([
    { type: 'bold', children: ['a[i]b'] },
    '[/i] [size=x]',
    { type: 'underline', children: ['c'] },
    '[/size]',
  ]);
});

test('a plain post is never parsed, and a ready tree is drawn in place of its body', () => {
  const body = '[b]a[/b]';
  expect(nodesOf({ body, format: 'plain', tree: null })).toEqual([body]);
  expect(nodesOf({ body, format: 'bbcode', tree: ['b'] })).toEqual(['b']);
});

test('a preview leaves out quotes and spoilers, which the full text keeps', () => {
  const nodes = parseBbcode('[quote]old[/quote][b]ne[/b]w[spoiler]secret[/spoiler]');
  expect(previewText(nodes)).toBe('new');
  expect(plainText(nodes).split(/\s+/)).toEqual(['old', 'new', 'secret']);
  expect(previewText(parseBbcode('[quote]old[/quote]'))).toBe('old');
});

function elementsIn(value, depth = 0) {
  if (typeof value !== 'object' || value === null) return [];
  const inner = Object.values(value).flatMap((part) => elementsIn(part, depth + +!!value.type));
  return value.type ? [{ ...value, depth }, ...inner] : inner;
}

test('10,000 nested or adjacent tags stay within the limits, and lose no text', () => {
  const nested = parseBbcode(`${'[quote]'.repeat(10_000)}core${'[/quote]'.repeat(10_000)}`);
  expect(elementsIn(nested)).toHaveLength(MAX_DEPTH);
  expect(plainText(nested)).toContain('core');
  expect(elementsIn(parseBbcode('[b]a[/b]'.repeat(10_000)))).toHaveLength(MAX_ELEMENTS);
});

test('any mix of tags keeps its words, in order, and links only to the web', () => {
  const names = 'b i color size center url img quote code list * spoiler hr table tr td x';
  const name = fc.constantFrom(...names.split(' '));
  const argument = fc.constantFrom('', '', '', '=red', '=1', `=${PICTURE}`, '="]"', '=file:///a');
  const piece = fc.oneof(
    fc.tuple(name, argument).map(([tag, rest]) => `[${tag}${rest}]`),
    name.map((tag) => `[/${tag}]`),
    fc.constantFrom('\n', ' ', '[', ']', '"', 'javascript:a'),
    fc.nat(999).map((number) => ` Ω${number} `),
  );
  const words = (text) => text.match(/Ω\d+/g);
  const property = fc.property(fc.array(piece, { maxLength: 80, size: 'max' }), (pieces) => {
    const nodes = parseBbcode(pieces.join(''));
    expect(words(plainText(nodes))).toEqual(words(pieces.join('')));
    for (const { url = PICTURE, depth } of elementsIn(nodes)) {
      expect(url).toMatch(/^https?:\/\//);
      expect(depth).toBeLessThan(MAX_DEPTH);
    }
  });
  fc.assert(property, { seed: 14, numRuns: 1000 });
});
