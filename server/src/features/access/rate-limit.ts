import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';

import { SECOND } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';

/** For each limit. A flood of new keys pushes out those that have been quiet the longest. */
const MEMORY_BYTES = 8 * 1024 * 1024;
const ENTRY_BYTES = 150;

export interface RateLimit {
  /** Counts one attempt, and refuses past the limit. Resolves to the count so far. */
  spend(key: string): Promise<number>;
  /** Takes back an attempt that turned out not to count. */
  refund(key: string): void;
}

/** The key of a visitor. On IPv6 one subscriber has a whole /64 of addresses. */
export function networkOf(address: string): string {
  if (!address.includes(':') || !ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

/** Each instance counts on its own. */
export function rateLimit(
  { rateLimits }: Pick<Services, 'rateLimits'>,
  attempts: number,
  seconds: number,
): RateLimit {
  const windows = new LRUCache<string, { count: number; endsAt: number }>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: (_, key) => ENTRY_BYTES + 2 * key.length,
  });
  return {
    async spend(key) {
      if (!rateLimits.enabled) return 0;
      const now = performance.now();
      let window = windows.get(key);
      if (!window || window.endsAt <= now)
        windows.set(key, (window = { count: 0, endsAt: now + seconds * SECOND }));
      if (window.count < attempts) return ++window.count;
      const retryAfterSec = Math.ceil((window.endsAt - now) / SECOND);
      throw new Refusal('rate_limited', `Too many attempts. Try again in ${retryAfterSec} s.`, {
        retryAfterSec,
      });
    },
    refund(key) {
      const window = windows.get(key);
      if (window?.count) window.count--;
    },
  };
}
