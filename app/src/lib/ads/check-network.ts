import { echoNonce, readSlot, reportSlot } from '@rpg/contract/ads';

import { serverUrl } from '../api/build-settings';
import { request } from '../api/client';
import { newClientKey } from '../drafts/client-key';
import { updateMe } from '../session/lifecycle';
import { type Load, LOAD_TIMEOUT_MS, type CheckNetwork } from './check';
import { loadBanner } from './load-banner';

/** An ad's picture and link may be paths on the server. */
export const absoluteUrl = (address: string): string =>
  address.startsWith('/') ? serverUrl() + address : address;

async function loadAfresh(url: string): Promise<Load> {
  // Browsers and release builds refuse plain HTTP here, for members without a blocker too.
  if (serverUrl().startsWith('https:') && url.startsWith('http:')) return { outcome: 'unusable' };
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), LOAD_TIMEOUT_MS);
  // No cache holds this address, and a cached picture would prove nothing.
  return loadBanner(`${url}?r=${newClientKey()}`, timeout.signal).finally(() =>
    clearTimeout(timer),
  );
}

/** The real network. Once `cancelled` is aborted, nothing more is loaded or reported. */
export function checkNetwork(cancelled: AbortSignal): CheckNetwork {
  const proceed = () => {
    if (cancelled.aborted) throw new Error('The check was cancelled.');
  };
  return {
    offer: () => request(readSlot),
    async load(ad) {
      proceed();
      return loadAfresh(absoluteUrl(ad.imageUrl));
    },
    async control() {
      const nonce = newClientKey();
      const answer = await request(echoNonce, { query: { nonce } }).catch(() => null);
      return answer?.nonce === nonce;
    },
    async report(body) {
      proceed();
      const result = await request(reportSlot, { body });
      proceed();
      updateMe({ adblockFlag: result.adblockFlag, adLocked: result.adLocked });
      return result;
    },
    async pause(ms) {
      proceed();
      await new Promise((resolve) => setTimeout(resolve, ms));
      proceed();
    },
  };
}
