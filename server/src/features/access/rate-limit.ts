import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { SECOND } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';

export interface RateLimit {
  /** Counts one attempt, and refuses past the limit. */
  spend(key: string): Promise<void>;
  /** Takes back an attempt that turned out not to count. */
  refund(key: string): Promise<void>;
}

/** Each instance counts on its own. */
export function rateLimit({ rateLimits }: Services, attempts: number, seconds: number): RateLimit {
  const limiter = new RateLimiterMemory({ points: attempts, duration: seconds });
  return {
    async spend(key) {
      if (!rateLimits.enabled) return;
      await limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
        const retryAfterSec = Math.max(1, Math.ceil(msBeforeNext / SECOND));
        throw new Refusal('rate_limited', `Too many attempts. Try again in ${retryAfterSec} s.`, {
          retryAfterSec,
        });
      });
    },
    async refund(key) {
      if (rateLimits.enabled) await limiter.reward(key);
    },
  };
}
