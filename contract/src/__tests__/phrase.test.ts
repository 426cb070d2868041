import { afterEach, expect, it } from 'vitest';
import { z } from 'zod';

import { i18n, shownName } from '../i18n';
import { phrase, translate } from '../phrase';
import { tooManyAttempts } from '../refusal';
import { TEXT_LIMITS, textSchema } from '../text';
import { DELETED_MEMBER_NAME } from '../user';
import { problemOf } from '../validation';

const wrote = phrase<{ name: string; count: number }>(
  'test.wrote',
  '{name} wrote {count, plural, one {# line} other {# lines}}.',
);

afterEach(() => i18n.activate('en'));

it('carries its code and data beside the English', () =>
  expect(wrote({ name: 'Ann', count: 1 })).toEqual({
    code: 'test.wrote',
    data: { name: 'Ann', count: 1 },
    message: 'Ann wrote 1 line.',
  }));

it('is worded by the reader’s catalogue, with that language’s plurals and numbers', () => {
  const sent = [1, 3, 10_005].map((count) => wrote({ name: 'Ann', count }));
  const forms = '{name}: {count, plural, one {# wiersz} few {# wiersze} other {# wierszy}}';
  i18n.loadAndActivate({ locale: 'pl', messages: { 'test.wrote': forms } });
  expect(sent.map((coded) => translate(coded, coded.message))).toEqual([
    'Ann: 1 wiersz',
    'Ann: 3 wiersze',
    'Ann: 10\u00A0005 wierszy',
  ]);
});

it('falls back to the English for an unknown code, no code, or data that does not fit', () => {
  phrase('test.until', 'Until {until, date}');
  for (const coded of [
    { code: 'later.code' },
    null,
    {},
    { code: 'test.until', data: { until: 'x' } },
  ])
    expect(translate(coded, 'As sent')).toBe('As sent');
});

it.each([
  ['a\u202Eb', 'ab'],
  ['דנה', '\u2068דנה\u2069'],
  ['\\u202E \\x41 \\', '\\u202E \\x41 \\'],
  ['{count} # $&', '{count} # $&'],
])('places the name %j as text that cannot reach the words after it', (name, placed) =>
  expect(wrote({ name, count: 2 }).message).toBe(`${placed} wrote 2 lines.`),
);

it('words the name of an erased member, alone and in a sentence', () => {
  const sent = wrote({ name: DELETED_MEMBER_NAME, count: 1 });
  const messages = { 'member.deleted': 'Gelöschtes Mitglied', 'test.wrote': '{name} schrieb' };
  i18n.loadAndActivate({ locale: 'de', messages });
  expect([DELETED_MEMBER_NAME, 'Ann'].map(shownName)).toEqual(['Gelöschtes Mitglied', 'Ann']);
  expect(translate(sent, sent.message)).toBe('Gelöschtes Mitglied schrieb');
});

it('states a wait in whole words', () =>
  expect([1, 45, 300].map((seconds) => tooManyAttempts(seconds).message)).toEqual([
    'Too many attempts. Try again in 1 second.',
    'Too many attempts. Try again in 45 seconds.',
    'Too many attempts. Try again in 5 minutes.',
  ]));

it.each([
  [textSchema(TEXT_LIMITS.threadTitle), 'ab', 'Use at least 3 characters.'],
  [z.string().max(1), 'ab', 'Use at most 1 character.'],
  [z.string().min(1), '', 'Write something first.'],
  [z.number().max(1000), 1001, 'Use 1,000 or less.'],
  [z.enum(['a']), 'b', 'That is not valid. Check it and try again.'],
])('gives a failed check a sentence of ours (%#)', (schema, input, message) =>
  expect(problemOf(schema.safeParse(input).error!).message).toBe(message),
);

it('words a code that only the catalogue knows', () => {
  i18n.loadAndActivate({ locale: 'de', messages: { 'test.elsewhere': '{name} ist da' } });
  expect(translate({ code: 'test.elsewhere', data: { name: 'Ann' } }, 'Ann is here')).toBe(
    'Ann ist da',
  );
});
