import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import {
  excerpt,
  isStorable,
  nameKey,
  searchKey,
  TEXT_LIMITS,
  textLength,
  textProblem,
} from '../text';

test('length is counted in code points, after composing and trimming', () => {
  expect(textProblem(` ${'e\u0301'.repeat(300)} `, TEXT_LIMITS.chat)).toBeNull();
  expect(textProblem('😀'.repeat(301), TEXT_LIMITS.chat)).toBe('Use at most 300 characters.');
});

test('names match in any case and script, and search also ignores accents', () => {
  expect([' ИВАН ', 'STRASSE', 'ΟΔΟΣ'].map(nameKey)).toEqual(
    ['иван', 'Straße', 'οδος'].map(nameKey),
  );
  expect(nameKey('José')).not.toBe(nameKey('Jose'));
  expect(searchKey('Łukasz_Żak')).toBe('lukasz zak');
});

test('an excerpt is one storable line within its limit', () => {
  const property = fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (text) => {
    const line = excerpt(text, 10);
    return Array.from(line).length <= 10 && isStorable(line) && !line.includes('\n');
  });
  fc.assert(property, { seed: 3 });
});

test('refuses a long run of combining marks without normalising it', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  for (const marks of ['\u0301\u0316', '\u0301\uFF9E']) {
    const text = `a${marks.repeat(32_500)}`;
    expect(textProblem(text, TEXT_LIMITS.post)).toBe(
      'The text has too many accents on one letter.',
    );
    [textLength, nameKey, searchKey].forEach((read) => read(text));
  }
  expect(normalize).not.toHaveBeenCalled();
  normalize.mockRestore();
  expect(textProblem('Việt हिन्दी 👩‍👩‍👧 e\u0301\u0316\u0302', TEXT_LIMITS.post)).toBeNull();
});
