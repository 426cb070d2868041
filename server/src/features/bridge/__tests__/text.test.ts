import { MAX_DEPTH, MAX_ELEMENTS } from '@rpg/contract/markup/nodes';
import { plainText } from '@rpg/contract/markup/post';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { expectLinearWork } from '../../../testing/linear-work';
import { WebsiteState } from '../../../testing/website/state';
import { renderText } from '../text/render';
import { styleOf } from '../text/style';

const BASE = 'https://forum.example.com/board/';
const POST = `${BASE}viewtopic.php?p=1`;
const style = styleOf(
  {
    ...new WebsiteState().site,
    customTags: ['GLOW', 'CENTRE', 'HIDE', 'YT', 'BLUR'],
    censors: [
      { word: 'darn*', replacement: '$&**' },
      { word: 'a.b', replacement: 'dots' },
      { word: '*x*y*', replacement: 'xy' },
    ],
  },
  { url: BASE, tags: { centre: 'center', yt: 'youtube', Blur: 'spoiler' } },
);
const render = (content, attachments: any[] = []) =>
  renderText({ text: { format: 'textformatter', content }, attachments }, POST, style);
const onWebsite = { type: 'website', url: POST };

test.each([
  ['<t>[b]as typed[/b] &lt;i&gt;<br/>\n&#128512;</t>', ['[b]as typed[/b] <i>\n😀']],
  ['<r><B><s>[b]</s>hi<e>[/b]</e></B></r>', [{ type: 'bold', children: ['hi'] }]],
  ['<r><SIZE size="5">a</SIZE></r>', [{ type: 'size', percent: 50, children: ['a'] }]],
  ['<r><COLOR color="nonsense"><s>[color]</s>a</COLOR></r>', ['a']],
  [
    '<r><CODE><s>[code]</s><i>\n</i>[b] x<e>[/code]</e></CODE></r>',
    [{ type: 'code', text: '[b] x' }],
  ],
  [
    '<r><LIST type="lower-alpha"><s>[list=a]</s>\n<LI><s>[*]</s>one</LI>\n<LI><s>[*]</s>two</LI></LIST></r>',
    [{ type: 'list', marker: 'letter', items: [['one'], ['two']] }],
  ],
  [
    '<r><E>:)</E></r>',
    [{ type: 'smiley', text: ':)', url: `${BASE}images/smilies/icon_e_smile.gif` }],
  ],
  ['<r><URL url="javascript:alert(1)">tap</URL></r>', ['tap']],
  ['<r><GLOW glow="red"><s>[glow]</s>shine<e>[/glow]</e></GLOW></r>', ['shine']],
  ['<r><CENTRE>mid</CENTRE></r>', [{ type: 'align', align: 'center', children: ['mid'] }]],
  [
    '<r><YT content="x">abcdefghijk</YT></r>',
    [{ type: 'video', url: 'https://youtu.be/abcdefghijk' }],
  ],
  ['<r><BLUR blur="End">dies</BLUR></r>', [{ type: 'spoiler', title: 'End', children: ['dies'] }]],
  ['<r>a<HIDE>secret</HIDE><PAID>secret</PAID></r>', ['a', onWebsite, onWebsite]],
  ['<t>Darnit, undarn a.b a-b</t>', ['$&**, undarn dots a-b']],
  ['<r><B>broken</r>', [onWebsite]],
  ['<!DOCTYPE r [<!ENTITY e "boom">]><r>&e;</r>', [onWebsite]],
])('%j', (xml, nodes) => expect(render(xml)).toEqual(nodes));

test("only the website's own threads and posts are referred to", () => {
  const externalOf = (url) => (render(`<r><URL url="${url}">x</URL></r>`)[0] as any).external;
  expect(externalOf('http://www.forum.example.com/board/viewtopic.php?f=2&amp;t=7')).toEqual({
    kind: 'thread',
    id: '7',
  });
  expect(externalOf(`${BASE}viewtopic.php?t=7&amp;p=9#p9`)).toEqual({ kind: 'post', id: '9' });
  expect(externalOf('https://other.example.com/board/viewtopic.php?t=7')).toBeUndefined();
});

test('attachments show where they are placed, or at the end, unless a secret tag may hold them', () => {
  const files = [
    { id: '8', name: 'b.png' },
    { id: '7', name: 'a.zip' },
  ];
  const shown = (xml) => render(xml, files).map((node: any) => node.name ?? node.type ?? node);
  expect(shown('<r><ATTACHMENT index="1">a.zip</ATTACHMENT>end</r>')).toEqual([
    'a.zip',
    'end',
    'b.png',
  ]);
  expect(shown('<r><HIDE><ATTACHMENT index="1">a.zip</ATTACHMENT></HIDE></r>')).toEqual([
    'website',
  ]);
});

const depthOf = (value): number =>
  value && typeof value === 'object'
    ? Number('type' in value) + Math.max(0, ...Object.values(value).map(depthOf))
    : 0;

test('any nesting keeps secrets, stays within the limits and links only to the web', () => {
  const name = fc.constantFrom(
    ...'B I COLOR SIZE CODE LIST LI QUOTE URL IMG E ATTACHMENT GLOW YT BLUR constructor'.split(' '),
  );
  const attribute = fc.tuple(
    fc.constantFrom('url', 'src', 'size', 'type', 'index', 'author', 'post_id', 'color'),
    fc.constantFrom(
      '',
      '1',
      '-1',
      'length',
      'javascript:x',
      'https://a.example/',
      '//a.example',
      'red',
    ),
  );
  const { node } = fc.letrec((tie) => ({
    node: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom('text', '\n', '<br/>', '<PAID a="SECRET">SECRET<B>SECRET</B></PAID>'),
      fc
        .tuple(name, attribute, fc.array(tie('node'), { maxLength: 3 }), fc.constantFrom(1, 1, 12))
        .map(
          ([tag, [key, value], inner, times]) =>
            `<${tag} ${key}="${value}">`.repeat(times) + inner.join('') + `</${tag}>`.repeat(times),
        ),
    ),
  }));
  fc.assert(
    fc.property(node, (xml) => {
      const nodes = render(`<r>${xml}</r>`, [{ id: '1', name: 'a.png' }]);
      const json = JSON.stringify(nodes);
      expect(json).not.toContain('SECRET');
      expect(json).not.toMatch(/"url":"(?!https?:)/);
      expect(depthOf(nodes)).toBeLessThanOrEqual(MAX_DEPTH);
    }),
    { seed: 15, numRuns: 400 },
  );
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => void render(`<r>${text}</r>`)),
    { seed: 15 },
  );
});

test('too many or too deep tags leave their text, in linear time', () => {
  const many = render(`<r>${'<B>a</B>'.repeat(5000)}</r>`);
  expect([many.length, plainText(many).length]).toEqual([MAX_ELEMENTS + 1, 5000]);
  expectLinearWork((size) => `<r>${'<B>a'.repeat(size / 8)}${'</B>'.repeat(size / 8)}</r>`, render);
  expectLinearWork((size) => `<t>${'x'.repeat(size)}</t>`, render);
});
