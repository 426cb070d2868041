import type { Ad, readSlot, SlotResult } from '@rpg/contract/ads';
import type { Answer } from '@rpg/contract/call';

import { type Attempt, type CheckStatus, type LoadOutcome, statusAfter } from './attempts';

export const LOAD_TIMEOUT_MS = 8000;
/** Spreads a check over five seconds, so that a short hiccup of one host cannot span it. */
const ATTEMPT_GAP_MS = 700;
const API_RETRY_DELAYS_MS = [1000, 2000];

export type Load = { outcome: 'loaded'; uri: string } | { outcome: Exclude<LoadOutcome, 'loaded'> };

/** All that a check needs from outside, so that it can also run on a simulated network. */
export interface CheckNetwork {
  offer(): Promise<Answer<typeof readSlot>>;
  load(ad: Ad): Promise<Load>;
  control(): Promise<boolean>;
  report(body: { adblockFlag: boolean; seq: number }): Promise<SlotResult>;
  /** Rejects once the check has been cancelled. */
  pause(ms: number): Promise<void>;
}

export type ShownAd = { status: 'loaded'; ad: Ad; uri: string };

export type CheckResult = ShownAd | { status: 'blocked' | 'inconclusive' | 'noAd' };

interface CheckOptions {
  /** A single attempt, which can lift a lock and never sets one. */
  quick?: boolean;
  onOffer?(runningIds: string[]): void;
  /** Called before the report is sent, so that the ad does not wait for it. */
  onLoaded?(shown: ShownAd): void;
}

export const INCONCLUSIVE: CheckResult = { status: 'inconclusive' };

/** Loads an ad and reports how that went. Rejects if our API cannot be reached. */
export async function runCheck(
  network: CheckNetwork,
  { quick = false, onOffer, onLoaded }: CheckOptions = {},
): Promise<CheckResult> {
  const { ad, running, wantsReport, seq } = await withRetries(network, network.offer);
  onOffer?.(running);
  if (!ad) return { status: 'noAd' };
  const result = await tryLoading(network, ad, quick || !wantsReport);
  if (result.status === 'loaded') onLoaded?.(result);
  if (result.status === 'inconclusive' || !wantsReport) return result;

  const adblockFlag = result.status === 'blocked';
  const report = (after: number) =>
    withRetries(network, () => network.report({ adblockFlag, seq: after + 1 }));
  const answer = await report(seq);
  // Another tab of this session reported meanwhile. Only a loaded ad may overrule it.
  if (answer.stale && !adblockFlag && answer.adLocked) await report(answer.seq);
  // Only the server knows when the fault lies with the ad host.
  return adblockFlag && !answer.believed ? INCONCLUSIVE : result;
}

async function tryLoading(network: CheckNetwork, ad: Ad, once: boolean): Promise<CheckResult> {
  const attempts: Attempt[] = [];
  let status: CheckStatus | null = null;
  let load: Load;
  do {
    if (attempts.length > 0) await network.pause(ATTEMPT_GAP_MS);
    load = await network.load(ad);
    attempts.push(
      load.outcome === 'unreachable'
        ? { load: 'unreachable', controlOk: await network.control() }
        : { load: load.outcome },
    );
    status = statusAfter(attempts);
  } while (status === null && !once);

  if (load.outcome === 'loaded') return { status: 'loaded', ad, uri: load.uri };
  return status === 'blocked' ? { status } : INCONCLUSIVE;
}

async function withRetries<T>(network: CheckNetwork, call: () => Promise<T>): Promise<T> {
  for (const delay of API_RETRY_DELAYS_MS) {
    try {
      return await call();
    } catch {
      await network.pause(delay);
    }
  }
  return call();
}
