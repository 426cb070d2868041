import { startTransition, useEffect, useState } from 'react';

/**
 * Counts from 1, a frame apart, so that a screen can draw what is in sight before the rest. After
 * `count` steps it answers Infinity, until another `subject` starts it again.
 */
export function useSteps(count: number, subject?: unknown): number {
  const [done, setDone] = useState({ subject, steps: 1 });
  const steps = done.subject === subject ? done.steps : 1;
  useEffect(() => {
    if (steps === Infinity) return;
    const next = { subject, steps: steps + 1 < count ? steps + 1 : Infinity };
    // As a transition, it gives way to touches.
    const frame = requestAnimationFrame(() => startTransition(() => setDone(next)));
    return () => cancelAnimationFrame(frame);
  }, [count, subject, steps]);
  return steps;
}
