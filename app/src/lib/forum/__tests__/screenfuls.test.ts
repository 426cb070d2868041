import { screenfuls } from '../screenfuls';

const SCREEN = { width: 326, height: 700 };
const stepsOf = (letters: number, openingIndex: number) =>
  screenfuls(Array(8).fill({ body: 'x'.repeat(letters) }), openingIndex, SCREEN).map(
    ({ step }) => step,
  );

it('draws from the opening post down, and then up', () => {
  expect(stepsOf(4000, 5)).toEqual([8, 7, 6, 5, 4, 1, 2, 3]);
  expect(stepsOf(400, 0)).toEqual([1, 1, 1, 2, 2, 2, 3, 3]);
});

it('fills the first screen from above when the page ends sooner', () => {
  expect(stepsOf(400, 7)).toEqual([3, 3, 2, 2, 2, 1, 1, 1]);
});
