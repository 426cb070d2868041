import { type Ad, tallyAd } from '@rpg/contract/ads';

import { request } from '../api/client';
import { openLink } from '../open-link';
import { activeSession } from '../session/state';
import { createStore } from '../store';
import { type Finding, runCheck, type ShownAd } from './check';
import { absoluteUrl, slotLink } from './slot-link';

/** What every slot shows. Null until the first check of this session has found something. */
export const slotStore = createStore<Finding | null>(null);

let running: AbortController | null = null;
let viewed: ShownAd | null = null;

export function callOffCheck(): void {
  running?.abort();
  running = null;
}

export function forgetSlot(): void {
  callOffCheck();
  slotStore.set(null);
}

function show(finding: Finding): void {
  const saysNothing = finding.verdict === 'inconclusive' && !finding.noAd;
  if (!saysNothing || !slotStore.get()) slotStore.set(finding);
}

/**
 * Starts afresh, since evidence from before a change of network or settings is worthless.
 * Resolves to null if our API could not be reached.
 */
export async function checkSlot({ quick = false } = {}): Promise<Finding | null> {
  callOffCheck();
  const check = (running = new AbortController());
  const onFinding = (finding: Finding) => check.signal.aborted || show(finding);
  try {
    return await runCheck(slotLink(check.signal), { quick, onFinding });
  } catch {
    onFinding({ verdict: 'inconclusive', noAd: false });
    return null;
  } finally {
    if (running === check) running = null;
  }
}

/** Lifts a lock whose cause has gone, and fills a slot that stayed empty. */
export function retryIfUnsettled(): void {
  if (running) return;
  const finding = slotStore.get();
  if (activeSession()?.me.adLocked || finding?.verdict === 'blocked') {
    void checkSlot({ quick: true });
  } else if (finding?.verdict === 'inconclusive' && !finding.noAd) {
    void checkSlot();
  }
}

// A lost count is not worth a message or a retry.
const tally = ({ id }: Ad, kind: 'view' | 'click') =>
  void request(tallyAd, { body: { id, kind } }).catch(() => undefined);

/** One load counts as one view, however many screens show it. */
export function countView(shown: ShownAd): void {
  if (viewed === shown) return;
  viewed = shown;
  tally(shown.ad, 'view');
}

export function openAd(ad: Ad): void {
  openLink(absoluteUrl(ad.link));
  tally(ad, 'click');
}
