import { collapseEmptyLines, isTall } from '../bubble-text';

it.each(['\n', '\r\n', ' \n', '\u2028'])('leaves one empty line of a run of %j', (gap) => {
  expect(collapseEmptyLines(`a${gap.repeat(290)}b`).split('\n')).toHaveLength(3);
});

it('folds many short lines, invisible ones and very wide letters, but no ordinary chat line', () => {
  for (const part of ['a\n', '\u2800\n', '\uFDFD']) expect(isTall(part.repeat(150))).toBe(true);
  expect(isTall('word '.repeat(60))).toBe(false);
});
