import { expect, test } from 'vitest';

import { expectLinearWork } from '../linear-work';

const spaces = (size) => `${' '.repeat(size)}x`;

test('linear work passes and quadratic work fails', () => {
  expectLinearWork(spaces, (text) => text.split(' '));
  expect(() => expectLinearWork(spaces, (text) => / +$/.test(text), 12_000)).toThrow('the cost');
});
