/** The second tap of a double tap lands within this time. */
export const DOUBLE_TAP_MS = 500;

let last: { key: string; at: number; answer: Promise<unknown> } | null = null;

/** A write that repeats the one just started, while that is under way, shares its answer. */
export function joinRepeat<Answer>(key: string, write: () => Promise<Answer>): Promise<Answer> {
  const at = performance.now();
  if (last?.key === key && at - last.at < DOUBLE_TAP_MS) return last.answer as Promise<Answer>;
  const answer: Promise<Answer> = write().finally(() => {
    if (last?.answer === answer) last = null;
  });
  last = { key, at, answer };
  return answer;
}
