import fc from 'fast-check';

import { withMessage, withReadMark } from '../patches';

const message = (id, senderId = 'bob') => ({ id: String(id), senderId, read: false });
const descending = (ids) => [...ids].sort((a, b) => b - a);
const idsOf = (pages) => pages.flatMap(({ items }) => items.map(({ id }) => Number(id)));

it('ends in server order without doubles, however arrivals repeat and overtake', () => {
  const held = [
    { items: [9, 8].map((id) => message(id)), next: '8' },
    { items: [7, 6].map((id) => message(id)), next: '6' },
  ];
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 120 })), (arrivals) => {
      const pages = arrivals.reduce((all, id) => withMessage(all, message(id)), held);
      const expected = new Set([9, 8, 7, 6, ...arrivals.filter((id) => id > 9)]);
      expect(idsOf(pages)).toEqual(descending(expected));
    }),
    { seed: 1 },
  );
});

it('marks as read only what the reader received, up to the mark', () => {
  const items = [message(10), message(9), message(8, 'ann'), message(7)];
  const [page] = withReadMark([{ items, next: null }], { readerId: 'ann', throughId: '9' });
  expect(page.items.map(({ read }) => read)).toEqual([false, true, false, true]);
});
