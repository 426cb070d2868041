import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** Keeps relative times true on a screen that stays open. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
