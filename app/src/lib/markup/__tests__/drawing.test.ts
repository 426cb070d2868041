import { parseBbcode } from '@rpg/contract/markup/bbcode';
import { plainText } from '@rpg/contract/markup/post';
import fc from 'fast-check';

import { splitLinks } from '../../split-links';
import { blocksOf } from '../blocks';
import { FIRST_PORTION, portionOf } from '../portion';
import { tableWidths } from '../table-widths';
import { applyTool, blockTag, LIST, RULE, TABLE, tag } from '../tools';
import { FITTED, zoomed } from '../zoom';

const blocks = (source) => blocksOf(parseBbcode(source)) as any[];
const textOf = ({ runs }) => runs.map(({ text }) => text).join('');
const letters = (text) => text.replace(/\s/g, '');

const typed = (...parts) =>
  fc
    .array(fc.constantFrom('word ', '\n', '😀', ...parts), { size: 'large' })
    .map((p) => p.join(''));
const INLINE = ['[b]', '[/b]', '[color=red]', '[/color]', '[center]', '[/center]'];
const BLOCK = ['[quote]', '[/quote]', '[list][*]', '[/list]', '[hr]', '[code]', '[/code]'];

it('lifts a block out of the styles around it, which it then inherits', () => {
  expect(blocks('[b]one [i]two[/i][quote]three[/quote][/b]four')).toMatchObject([
    {
      runs: [
        { text: 'one ', format: { bold: true } },
        { text: 'two', format: { bold: true, italic: true } },
      ],
    },
    { type: 'quote', format: { bold: true } },
    { runs: [{ text: 'four', format: {} }] },
  ]);
});

it('names the real host of a link whose text reads as another', () => {
  expect(textOf(blocks('[url=https://bad.example]www.bank.com[/url]')[0])).toBe(
    'www.bank.com (bad.example)',
  );
  expect(textOf(blocks('[url=https://bank.com/a]www.bank.com[/url]')[0])).toBe('www.bank.com');
});

it('loses no letter in making paragraphs, and makes none too tall for a phone', () => {
  fc.assert(
    fc.property(typed(...INLINE, 'x'.repeat(3000), 'a\n'.repeat(50)), (source) => {
      const paragraphs = blocks(source).map(textOf);
      expect(letters(paragraphs.join(''))).toBe(letters(plainText(parseBbcode(source))));
      for (const text of paragraphs) {
        expect(text.length).toBeLessThan(8000);
        expect(text.split('\n').length).toBeLessThanOrEqual(41);
      }
    }),
    { seed: 14, numRuns: 40 },
  );
});

it('gives as a portion the beginning of the post, and says when that is all of it', () => {
  fc.assert(
    fc.property(typed(...INLINE, ...BLOCK), fc.integer({ min: 1, max: 3000 }), (source, budget) => {
      const tree = parseBbcode(source);
      const { nodes, whole } = portionOf(tree, budget);
      if (whole) expect(nodes).toEqual(tree);
      const shown = letters(plainText(nodes)).replace(/…$/, '');
      expect(letters(plainText(tree)).startsWith(shown)).toBe(true);
      expect(portionOf(tree, Infinity)).toEqual({ nodes: tree, whole: true });
    }),
    { seed: 14, numRuns: 200 },
  );
});

it.each(['a.com ', '\nx', '[hr]', '[b]x[/b]', '[quote]x[/quote]', '[img]http://a.b/c[/img]'])(
  'draws a few hundred parts at most of a post full of %j',
  (part) => {
    const { nodes, whole } = portionOf(
      parseBbcode(part.repeat(60_000 / part.length)),
      FIRST_PORTION,
    );
    const text = plainText(nodes);
    expect(whole).toBe(false);
    expect(nodes.length).toBeLessThan(500);
    expect(text.split('\n').length).toBeLessThan(500);
    expect(splitLinks(text).filter(({ url }) => url).length).toBeLessThan(500);
  },
);

it('shows an ordinary post of the usual limit whole', () => {
  const source = 'The [b]ferry[/b] leaves at nine, and it waits for nobody at all.\n'.repeat(75);
  expect(portionOf(parseBbcode(source), FIRST_PORTION).whole).toBe(true);
});

it('widens a column for its longest word at its size, in rows of any length', () => {
  const [table] = blocks(
    '[table][tr][td]a[/td][/tr][tr][td]Harbourmaster[/td][td][size=200]Harbourmaster[/size][/td][/tr][/table]',
  );
  const [plain, large] = tableWidths(table.rows);
  expect(plain).toBeGreaterThan(8);
  expect(large).toBeCloseTo(plain * 2);
});

it('wraps the selection in a tag, and takes the tag off again', () => {
  const bold = applyTool('a big boat', { start: 2, end: 5 }, tag('b'));
  expect(bold).toEqual({ text: 'a [b]big[/b] boat', selection: { start: 5, end: 8 } });
  expect(applyTool(bold.text, bold.selection, tag('b')).text).toBe('a big boat');
  expect(applyTool('map', { start: 0, end: 3 }, tag('url'))).toEqual({
    text: '[url=]map[/url]',
    selection: { start: 5, end: 5 },
  });
});

it.each([
  ['list', LIST],
  ['table', TABLE],
  ['rule', RULE],
  ['spoiler', blockTag('spoiler')],
])('writes a %s that the parser takes', (type, tool) => {
  const { text } = applyTool('Bring: rope\noars', { start: 7, end: 16 }, tool);
  expect(parseBbcode(text)[1]).toMatchObject({ type });
});

it('zooms around the fingers, and never lets the picture leave the screen', () => {
  const screen = { width: 400, height: 800 };
  const at = { x: 100, y: 0 };
  const near = zoomed(FITTED, { factor: 2, from: at, to: at }, screen, 2);
  expect(near).toMatchObject({ scale: 2, x: -100 });
  const dragged = zoomed(near, { factor: 1, from: at, to: { x: -900, y: 300 } }, screen, 2);
  expect(dragged).toEqual({ scale: 2, x: -200, y: 0 });
});
