import { type RefusalCode, tooManyAttempts } from '@rpg/contract/refusal';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import type { RateLimiterRes } from 'rate-limiter-flexible';
import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js';

import { SECOND } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';

/** For each limit. A flood of new keys pushes out those that have been quiet the longest. */
const MEMORY_BYTES = 16 * 1024 * 1024;
const ENTRY_BYTES = 500;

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
  const limiter = new RateLimiterMemory({ points: attempts, duration: seconds, keyPrefix: '' });
  // The library holds any number of keys.
  const keys = new LRUCache<string, true>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: (_, key) => ENTRY_BYTES + 2 * key.length,
    dispose: (_, key) => void limiter.delete(key),
    noDisposeOnSet: true,
  });

  function refund(key: string): void {
    // After its window has ended, a refund would open the next one below zero.
    void limiter.get(key).then(async (held) => {
      if (held?.consumedPoints) await limiter.reward(key);
    });
  }

  return {
    async spend(key) {
      if (!rateLimits.enabled) return 0;
      keys.set(key, true);
      try {
        return (await limiter.consume(key)).consumedPoints;
      } catch (refused) {
        refund(key);
        const retryAfterSec = Math.ceil((refused as RateLimiterRes).msBeforeNext / SECOND);
        throw new Refusal('rate_limited', tooManyAttempts(retryAfterSec), { retryAfterSec });
      }
    },
    refund,
  };
}

/**
 * What `attempt` counts is taken back unless it is refused as `wrong`. It counts before it checks,
 * so that guesses sent at once cannot all pass.
 */
export async function limitingGuesses<Result>(
  wrong: RefusalCode,
  attempt: (count: (limit: RateLimit, key: string) => Promise<void>) => Promise<Result>,
): Promise<Result> {
  const counted: [RateLimit, string][] = [];
  try {
    return await attempt(async (limit, key) => {
      await limit.spend(key);
      counted.push([limit, key]);
    });
  } catch (error) {
    if (error instanceof Refusal && error.body.error === wrong) counted.length = 0;
    throw error;
  } finally {
    for (const [limit, key] of counted) limit.refund(key);
  }
}
