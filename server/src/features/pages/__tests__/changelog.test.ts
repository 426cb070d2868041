import fc from 'fast-check';
import { expect, it } from 'vitest';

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
