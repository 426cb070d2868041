import { steadyOrder } from '../steady-order';

const order = (shown, latest) => steadyOrder([...shown], [...latest], (key) => key).join('');

it('holds back new and bumped rows, lets removed ones go, and adds a further page', () => {
  expect(order('abc', 'xcab')).toBe('abc');
  expect(order('abc', 'ac')).toBe('ac');
  expect(order('abc', 'xabcde')).toBe('abcde');
  expect(order('abc', 'xyz')).toBe('xyz');
});
