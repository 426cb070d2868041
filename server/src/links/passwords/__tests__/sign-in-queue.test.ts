import { expect, test } from 'vitest';

import { createSignInQueue } from '../sign-in-queue';

test('the lowest rank goes first, equals keep their order, and the highest gives way', async () => {
  const inTurn = createSignInQueue({ running: 1, waiting: 3 });
  const order = [];
  const arrivals = { first: 9, pushedOut: 7, early: 5, late: 5, member: 1, tooLate: 5 };
  await Promise.allSettled(
    Object.entries(arrivals).map(([name, rank]) => inTurn(rank, async () => order.push(name))),
  );
  expect(order).toEqual(['first', 'member', 'early', 'late']);
  expect(await inTurn(9, async () => 'free again')).toBe('free again');
});
