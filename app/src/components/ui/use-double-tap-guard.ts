import { useEffect, useRef, useState } from 'react';

import { DOUBLE_TAP_MS } from '@/lib/double-tap';

/** True for the length of a double tap after each change of `count`. */
function useJustChanged(count: number): boolean {
  const [settled, setSettled] = useState(count);
  useEffect(() => {
    if (settled === count) return;
    const timer = setTimeout(() => setSettled(count), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [count, settled]);
  return settled !== count;
}

/** Whether a list's rows have just moved, so that a tap may have been meant for another row. */
export function useRowsJustMoved(keys: readonly string[]): boolean {
  const [last, setLast] = useState({ keys, moves: 0 });
  const moved = last.keys.some((key, at) => at < keys.length && keys[at] !== key);
  if (moved || keys.length !== last.keys.length) {
    setLast({ keys, moves: last.moves + Number(moved) });
  }
  return useJustChanged(last.moves);
}

/** Keeps a button busy until a double tap is over, however quickly its work ends. */
export function useLastingBusy(busy: boolean): boolean {
  const [last, setLast] = useState({ busy, starts: 0 });
  if (busy !== last.busy) setLast({ busy, starts: last.starts + Number(busy) });
  return useJustChanged(last.starts) || busy;
}

/** A button that can be busy ignores a tap that comes before it has been drawn again. */
export function useSinglePress(onPress: () => void, canBeBusy: boolean): () => void {
  const pressedAt = useRef(-Infinity);
  useEffect(() => {
    pressedAt.current = -Infinity;
  });
  return () => {
    if (canBeBusy && performance.now() - pressedAt.current < DOUBLE_TAP_MS) return;
    pressedAt.current = performance.now();
    onPress();
  };
}
