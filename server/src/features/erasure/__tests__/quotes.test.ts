import fc from 'fast-check';
import { expect, it } from 'vitest';

import { testCommunity } from '../../../testing/test-community';
import { pageOf, reply, start } from '../../forum/__tests__/scene';

const GONE = 'quote="Deleted member"';

it('takes the name off quotes of the member, and off no other text', async () => {
  const community = await testCommunity();
  const ann = await community.member('Sam', { id: 'ann' });
  const thread = await start(ann, 'general');
  await community.account('Sam', { username: 'Ann "Oar" Ż' });
  await community.account('Sam', { username: 'Ann' });
  await community.account('the next Sam', { username: 'Sam' });
  const sam = await community.signIn('Sam');
  await reply(sam, thread);

  const rewritten = [
    ['[quote="Ann" post_id=1]\nHi\n[/quote]\n', `[${GONE} post_id=1]\nHi\n[/quote]\n`],
    ['[QUOTE=aNN]Ann[/quote]', `[${GONE}]Ann[/quote]`],
    [`[quote="Ann 'Oar' Ż"]a[/quote]`, `[${GONE}]a[/quote]`],
    ['[quote=Sam post_id=1]a[/quote]', `[${GONE} post_id=1]a[/quote]`],
    [
      '[quote=Bob][b][quote=Ann]a[/quote][/b][/quote]',
      `[quote=Bob][b][${GONE}]a[/quote][/b][/quote]`,
    ],
  ];
  const pieces = '[quote=Bob] [quote] [/quote] [list] [*] [/list] [hr] [/HR] [code] [/code] [b] x';
  const tangles = fc.array(fc.constantFrom(...pieces.split(' ')), { maxLength: 12, size: 'max' });
  const kept = [
    '[quote=Sam post_id=2]a[/quote]',
    '[quote=Sam]a[/quote]',
    '[quote=Anna]a[/quote]',
    '[code][quote=Ann]a[/quote][/code]',
    ...fc.sample(tangles, { seed: 1, numRuns: 8 }).map((parts) => `[quote]a${parts.join('')}`),
  ];
  for (const body of [...rewritten.map(([body]) => body), ...kept]) await reply(sam, thread, body);

  await community.ingest.delete('/accounts/ann');
  const posts = (await pageOf(sam, thread)).items.slice(2);
  expect(posts.map(({ body }) => body)).toEqual([
    ...rewritten.map(([, body]) => body.trim()),
    ...kept,
  ]);
  expect(posts.filter(({ editedAt }) => editedAt)).toEqual([]);
});
