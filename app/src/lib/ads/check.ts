import type { Ad, readSlot, SlotResult } from '@rpg/contract/ads';
import type { Answer } from '@rpg/contract/call';

import { judge, type LoadOutcome, type Round, type Verdict } from './verdict';

export const LOAD_TIMEOUT_MS = 8000;
/** Spreads a check over five seconds, so that a short hiccup of one host cannot span it. */
const ROUND_GAP_MS = 700;
const API_RETRY_DELAYS_MS = [1000, 2000];

export type Load = { outcome: 'loaded'; uri: string } | { outcome: Exclude<LoadOutcome, 'loaded'> };

/** All that a check needs from outside, so that it can also run on a simulated network. */
export interface SlotLink {
  offer(): Promise<Answer<typeof readSlot>>;
  load(ad: Ad): Promise<Load>;
  control(): Promise<boolean>;
  report(body: { adblockFlag: boolean; seq: number }): Promise<SlotResult>;
  /** Rejects once the check has been called off. */
  pause(ms: number): Promise<void>;
}

export type ShownAd = { verdict: 'loaded'; ad: Ad; uri: string };

export type Finding = ShownAd | { verdict: 'blocked' } | { verdict: 'inconclusive'; noAd: boolean };

interface CheckOptions {
  /** A single attempt, which can lift a lock and never sets one. */
  quick?: boolean;
  /** Called before the report is sent, so that the ad does not wait for it. */
  onFinding?(finding: Finding): void;
}

const UNSURE: Finding = { verdict: 'inconclusive', noAd: false };

/** Loads an ad, judges how that went and reports it. Rejects if our API cannot be reached. */
export async function runCheck(link: SlotLink, { quick = false, onFinding }: CheckOptions = {}) {
  const { ad, wantsReport, seq } = await patiently(link, link.offer);
  const finding: Finding = ad
    ? await examine(link, ad, quick || !wantsReport)
    : { verdict: 'inconclusive', noAd: true };
  onFinding?.(finding);
  if (finding.verdict === 'inconclusive' || !wantsReport) return finding;

  const adblockFlag = finding.verdict === 'blocked';
  const report = (after: number) =>
    patiently(link, () => link.report({ adblockFlag, seq: after + 1 }));
  const result = await report(seq);
  // Another tab of this session reported meanwhile. Only proof of innocence may overrule it.
  if (result.stale && !adblockFlag && result.adLocked) await report(result.seq);
  return finding;
}

async function examine(link: SlotLink, ad: Ad, once: boolean): Promise<Finding> {
  const rounds: Round[] = [];
  let verdict: Verdict | null = null;
  let load: Load;
  do {
    if (rounds.length > 0) await link.pause(ROUND_GAP_MS);
    load = await link.load(ad);
    rounds.push(
      load.outcome === 'cut'
        ? { load: 'cut', controlOk: await link.control() }
        : { load: load.outcome },
    );
    verdict = judge(rounds);
  } while (verdict === null && !once);

  if (load.outcome === 'loaded') return { verdict: 'loaded', ad, uri: load.uri };
  return verdict === 'blocked' ? { verdict } : UNSURE;
}

async function patiently<T>(link: SlotLink, call: () => Promise<T>): Promise<T> {
  for (const delay of API_RETRY_DELAYS_MS) {
    try {
      return await call();
    } catch {
      await link.pause(delay);
    }
  }
  return call();
}
