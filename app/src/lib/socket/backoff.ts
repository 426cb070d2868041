const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;

export const reconnectDelay = (failures: number): number =>
  Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS);
