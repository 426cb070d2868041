import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for a component's whole life, which calls the latest `callback`. For `memo` children. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);
  useLayoutEffect(() => void (latest.current = callback));
  return useCallback((...args) => latest.current(...args), []);
}
