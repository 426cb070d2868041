import fc from 'fast-check';
import { expect, it } from 'vitest';

import { LineError } from '../../../core/owner-file';
import { expectLinearWork } from '../../../testing/linear-work';
import { newestFirst } from '../changelog';

const fileOf = (headings) =>
  headings.map((heading) => `${heading}\n\n- in ${heading}`).join('\n\n');

it.each([
  [['## 1.10.0', '## 1.9.2', '## 1.9', '## 0.30']],
  [['## [Unreleased]', '## [2.0.0](https://example.org/9.9)', '## v2.0.0-rc.2', '## 2.0.0 beta']],
  [['# Version 12', '# Update 9', '# v3']],
  [['## 0.3.7b', '## 0.3.7a', '## 0.3.7']],
  [['## Winter event, 2027-01-02', '## 3.0 (2026/12/24)', '## 3.1 (2026-3-1)']],
  [['## 05.01.2027: 1.2', '## 24.12.2026: 1.1']],
  [['## Hotfix 10', '## Hotfix #2: doors', '## Hotfix 1']],
  [['## Обновление 12', '## Обновление 9']],
  [['## 1.5', '## 1.4-R10', '## 1.4R2', '## 1.4 hotfix', '## 1.4', '## 1.4-rc1']],
  [['## 2.2 (upcoming)', '## 2.1', '## 2.0: upcoming events', '## 1.9']],
  [['## 2027-01-05 1:30 pm', '## 2027-01-05 09:15', '## 2027-01-04']],
  [['## 2027-01-05 Hotfix 2', '## 2027-01-05 Hotfix 1']],
  [['1.2\n---', '1.1\n---']],
])('gives %j from any order', (headings) => {
  const file = (order) =>
    order.map((heading) => `${heading}\n\n- ${headings.indexOf(heading)}`).join('\n\n');
  fc.assert(
    fc.property(fc.shuffledSubarray(headings, { minLength: headings.length }), (order) => {
      expect(newestFirst(file(order))).toBe(file(headings));
    }),
    { seed: 3, numRuns: 30 },
  );
});

it('keeps the introduction on top, and subheadings and code with their release', () => {
  const intro = '# Bay City 2.0\n\nWhat changed.';
  const older = '## 1.0\n\n### Fixed since 0.9\n\n```\n## 7.0\n```';
  const newer = '## 1.1\n\n## Thanks\n\nEveryone.';
  expect(newestFirst(`${intro}\n${older}\n${newer}\n`)).toBe(`${intro}\n\n${newer}\n\n${older}`);
});

it('leaves a file without versions or dates as it is', () => {
  const file = fileOf(['## Spring', '## Summer']);
  expect(newestFirst(file)).toBe(file);
});

it('names the heading that it cannot order, and does not guess what 05.01.2027 means', () => {
  expect(() => newestFirst(fileOf(['## 1.0', '## 05.01.2027']))).toThrow(
    expect.objectContaining({ line: 5, message: expect.stringContaining('year first') }),
  );
});

it.each([
  [['## 2027-01-05 Doors', '## 2027-01-05 Cars', '## 2027-01-04']],
  [['## 1.5', '## Hotfix 2', '## Hotfix 1', '## 1.4']],
])('settles %j by the direction in which the file runs', (headings) => {
  expect(newestFirst(fileOf(headings))).toBe(fileOf(headings));
  expect(newestFirst(fileOf(headings.toReversed()))).toBe(fileOf(headings));
});

it.each([
  [['## 2027-01-05 Doors', '## 2027-01-05 Cars']],
  [['## 1.4', '## Hotfix 1']],
  [['## 1.4 Doors', '## 1.4 Cars', '## 1.5', '## 1.3']],
])('names both headings of %j that nothing tells apart', (headings) => {
  expect(() => newestFirst(fileOf(headings))).toThrow(
    `whether "${headings[1]}" is newer than "${headings[0]}" on line 1`,
  );
});

it('refuses a heading of 199,000 digits by its line', () => {
  expect(() => newestFirst(`## 1.0\n## ${'1'.repeat(199_000)}`)).toThrow(
    expect.objectContaining({ line: 2, message: expect.stringContaining('Shorten') }),
  );
});

const PIECES = [
  ...'1209.-/: #\n`=[]()vR',
  '\n## ',
  '2027-01-05',
  'hotfix',
  'upcoming',
  'beta',
  'é',
];
const noise = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...PIECES), maxLength, size: 'max' });
const wordsOf = (text) => text.split(/\s+/).filter(Boolean).sort();

it('keeps every word of any file, or names a line', () => {
  const property = fc.property(noise(80), (file) => {
    let ordered;
    try {
      ordered = newestFirst(file);
    } catch (error) {
      expect(error).toBeInstanceOf(LineError);
      return;
    }
    expect(wordsOf(ordered)).toEqual(wordsOf(file));
  });
  fc.assert(property, { seed: 3, numRuns: 2000 });
});

it('does work in step with the size of the file', () => {
  for (const piece of [
    '1',
    '1.',
    '](',
    ' ',
    '-',
    ...fc.sample(noise(6), { seed: 3, numRuns: 10 }),
  ]) {
    expectLinearWork((size) => '## '.padEnd(size, piece), newestFirst);
    expectLinearWork((size) => ''.padEnd(size, `${'## '.padEnd(250, piece)}\n`), newestFirst);
  }
});
