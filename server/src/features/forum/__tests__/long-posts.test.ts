import { parseBbcode } from '@rpg/contract/markup/bbcode';
import { plainText } from '@rpg/contract/markup/post';
import { test } from 'vitest';

import { expectLinearWork } from '../../../testing/linear-work';

test.each([
  ['', '[', ''],
  ['', '[b]', ''],
  ['', '[quote="', ''],
  ['', '[code]', ''],
  ['', '[img]', '[/img]'],
  ['[list]', '[*][/b]', '[/list]'],
  ['[quote=', ' a', ']a[/quote]'],
  ['[quote]', ' \n', 'a[/quote]'],
  ['', 'https://youtu.be/a\n', ''],
  ['', 'https://', ' '],
])('the work on %j, %j repeated, %j grows no faster than the post', (start, part, end) =>
  expectLinearWork(
    (size) => start + part.repeat(size / part.length) + end,
    (source) => plainText(parseBbcode(source)),
  ),
);
