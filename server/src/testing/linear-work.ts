import { expect } from 'vitest';

const GROWTH = 16;
/** Linear work grows 16-fold and quadratic work 256-fold. This lies between them. */
const ALLOWED_GROWTH = 64;
/** Less than this is mostly noise. */
const FLOOR_MICROSECONDS = 500;
const ATTEMPTS = 5;

/** Processor time, which other programs on the machine do not lengthen. */
function costOf(work: () => unknown): number {
  const before = process.cpuUsage();
  try {
    work();
  } catch {
    // Refusing an input is work too.
  }
  const { user, system } = process.cpuUsage(before);
  return user + system;
}

/**
 * Fails when the cost of the synchronous `run` grows faster than its input. It compares an input
 * of `size` with one a sixteenth as large, so the speed of the machine does not matter.
 */
export function expectLinearWork<Input>(
  inputOf: (size: number) => Input,
  run: (input: Input) => unknown,
  size = 64_000,
): void {
  const [small, large] = [inputOf(Math.ceil(size / GROWTH)), inputOf(size)];
  let growth = Infinity;
  // A collection or a compilation can spoil one attempt. Quadratic work fails them all.
  for (let attempt = 0; attempt < ATTEMPTS && growth > ALLOWED_GROWTH; attempt++) {
    const smallCost = Math.min(...[1, 2].map(() => costOf(() => run(small))));
    growth = costOf(() => run(large)) / Math.max(smallCost, FLOOR_MICROSECONDS);
  }
  expect(growth, `the cost of ${GROWTH} times the input`).toBeLessThanOrEqual(ALLOWED_GROWTH);
}
