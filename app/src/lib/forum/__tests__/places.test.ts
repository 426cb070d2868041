import fc from 'fast-check';

import { pageChoices, placeOf } from '../places';

it('reads a mistyped page number as the first page, and prefers a post to a page', () => {
  for (const page of ['', '0', '-2', '1.5', 'last']) {
    expect(placeOf({ page })).toEqual({ page: 1 });
  }
  expect(placeOf({})).toEqual({ post: 'unread' });
  expect(placeOf({ post: 'x' })).toEqual({ post: 'unread' });
  expect(placeOf({ page: '3' })).toEqual({ page: 3 });
  expect(placeOf({ page: '3', post: '7' })).toEqual({ post: '7' });
});

it('offers every page of a short thread', () => {
  for (let count = 1; count <= 17; count++) {
    expect(pageChoices(1, count)).toEqual(Array.from({ length: count }, (_, index) => index + 1));
  }
});

it('offers the first, the last and the present page of any thread, in a short ordered list', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), fc.nat(), (count, seed) => {
      const page = 1 + (seed % count);
      const choices = pageChoices(page, count);
      expect([choices[0], choices.at(-1)]).toEqual([1, count]);
      expect(choices).toContain(page);
      expect(choices.length).toBeLessThanOrEqual(24);
      expect(choices.every((choice, at) => at === 0 || choice > choices[at - 1])).toBe(true);
    }),
    { seed: 11 },
  );
});
