import { useEffect, useState } from 'react';

import { serverNow } from '../api/server-clock';

/** The seconds until a member who last wrote at `lastSentAt` may write again. */
export function useSlowModeWait(pauseSeconds: number, lastSentAt: string | undefined): number {
  const [, redraw] = useState(0);
  const left = lastSentAt ? (Date.parse(lastSentAt) - serverNow()) / 1000 + pauseSeconds : 0;
  const wait = Math.max(0, Math.min(pauseSeconds, Math.ceil(left)));
  const waiting = wait > 0;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => redraw((ticks) => ticks + 1), 1000);
    return () => clearInterval(timer);
  }, [waiting]);
  return wait;
}
