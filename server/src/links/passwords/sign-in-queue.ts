import { signInBusy } from '@rpg/contract/sign-in';

import { Refusal } from '../../core/refusal';

interface Waiter {
  rank: number;
  start(): void;
  refuse(refusal: Refusal): void;
}

/** A bounded queue. The lowest rank goes first, and the highest gives way when it is full. */
export function createSignInQueue(limits: { running: number; waiting: number }) {
  const queue: Waiter[] = [];
  let running = 0;

  const waitForTurn = (rank: number) =>
    new Promise<void>((start, refuse) => {
      const place = queue.findLastIndex((ahead) => ahead.rank <= rank) + 1;
      queue.splice(place, 0, { rank, start, refuse });
      if (queue.length > limits.waiting)
        queue.pop()!.refuse(new Refusal('unavailable', signInBusy()));
    });

  return async <Result>(rank: number, work: () => Promise<Result>): Promise<Result> => {
    if (running < limits.running) running++;
    else await waitForTurn(rank);
    try {
      return await work();
    } finally {
      const next = queue.shift();
      if (next) next.start();
      else running--;
    }
  };
}
