import { countAd, readSlot } from '@rpg/contract/ads';

import { request } from '../api/client';
import { openLink } from '../open-link';
import { activeSession } from '../session/state';
import { createStore } from '../store';
import { type CheckResult, INCONCLUSIVE, runCheck, type ShownAd } from './check';
import { absoluteUrl, checkNetwork } from './check-network';

/** Covers a double tap, and the moment that the browser takes to cover the ad. */
const REOPEN_AFTER_MS = 1000;

/** What every slot shows. Null until the first check of this session has ended. */
export const slotStore = createStore<CheckResult | null>(null);

const counted = { view: new WeakSet<ShownAd>(), click: new WeakSet<ShownAd>() };
let running: AbortController | null = null;
let openedAt = 0;

export function cancelCheck(): void {
  running?.abort();
  running = null;
}

export function forgetSlot(): void {
  cancelCheck();
  slotStore.set(null);
}

/** An inconclusive check leaves an ad that did load, and takes back any blame. */
function show(result: CheckResult): void {
  if (result.status !== 'inconclusive' || slotStore.get()?.status !== 'loaded')
    slotStore.set(result);
}

function dropIfWithdrawn(runningIds: string[]): boolean {
  const shown = slotStore.get();
  const withdrawn = shown?.status === 'loaded' && !runningIds.includes(shown.ad.id);
  if (withdrawn) slotStore.set(INCONCLUSIVE);
  return withdrawn;
}

/** Starts afresh, since attempts from before a change of network or settings prove nothing. */
export async function checkSlot({ quick = false } = {}): Promise<CheckResult> {
  cancelCheck();
  const check = (running = new AbortController());
  const { signal } = check;
  const result = await runCheck(checkNetwork(signal), {
    quick,
    onOffer: (ids) => signal.aborted || dropIfWithdrawn(ids),
    onLoaded: (shown) => signal.aborted || show(shown),
  }).catch(() => INCONCLUSIVE);
  if (running === check) running = null;
  // One failed attempt is all that a quick check of a blocking device can see.
  const tellsNothing = quick && result.status === 'inconclusive' && slotStore.get() !== null;
  if (!signal.aborted && !tellsNothing) show(result);
  return result;
}

/** Lifts a lock whose cause has gone, fills an empty slot and replaces a withdrawn ad. */
export async function reviewSlot(): Promise<void> {
  if (running) return;
  const shown = slotStore.get();
  if (activeSession()?.me.adLocked || shown?.status === 'blocked') {
    await checkSlot({ quick: true });
  } else if (shown?.status === 'loaded') {
    const offer = await request(readSlot).catch(() => null);
    if (offer && dropIfWithdrawn(offer.running)) await checkSlot();
  } else if (shown?.status === 'inconclusive') {
    await checkSlot();
  }
}

/** One load counts as at most one view and one click, however many screens show it. */
export function countOnce(shown: ShownAd, kind: keyof typeof counted): void {
  if (counted[kind].has(shown)) return;
  counted[kind].add(shown);
  // A lost count is not worth a message or a retry.
  request(countAd, { body: { id: shown.ad.id, kind } }).catch(() => undefined);
}

export function openAd(shown: ShownAd): void {
  if (Math.abs(Date.now() - openedAt) < REOPEN_AFTER_MS) return;
  openedAt = Date.now();
  openLink(absoluteUrl(shown.ad.link));
  countOnce(shown, 'view');
  countOnce(shown, 'click');
}
