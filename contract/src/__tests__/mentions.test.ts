import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findMentions, mentionBefore, possibleNames } from '../mentions';
import { nameKey } from '../text';

const NAMES = ['Sam', 'Sam Lee', '[PD] Sam', 'O’Neil Jr.', 'Żółć_Gęślą', '李明', 'x@y', '😀 Joe'];
const members = new Map(NAMES.map((name) => [nameKey(name), name]));

test('names among other words are found as written, and the server looks each of them up', () => {
  const gap = fc.constantFrom(' ', ', ', '! and ', '\n', ' (', ' me@Sam ', ' example.com/@Sam ');
  const parts = fc.array(fc.tuple(fc.constantFrom(...NAMES), gap), { maxLength: 6 });
  fc.assert(
    fc.property(parts, (written) => {
      const text = written.map(([name, after]) => `@${name.toUpperCase()}${after}`).join('');
      const found = findMentions(text, members);
      expect(found.map(({ member }) => member)).toEqual(written.map(([name]) => name));
      for (const { start, name } of found) {
        expect(text.startsWith(`@${name}`, start)).toBe(true);
        expect(possibleNames(text)).toContain(nameKey(name));
      }
    }),
    { seed: 2027 },
  );
});

test('a line of signs asks for a bounded number of names', () => {
  const text = Array.from({ length: 100 }, (_, n) => `@${n.toString(36)}`).join(' ');
  expect(possibleNames(text).length).toBeLessThanOrEqual(240);
});

test.each([
  ['Hi @', 4, ''],
  ['Hi @Sam L and more', 9, 'Sam L'],
  ['me@example', 10, undefined],
  ['@Sam\nnext', 9, undefined],
  ['no sign', 7, undefined],
])('in %j at %i the typed name is %j', (text, cursor, name) => {
  expect(mentionBefore(text, cursor)?.name).toBe(name);
});
