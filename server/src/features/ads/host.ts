import type { Settings } from '../../core/settings/settings';
import { probeAdHost } from '../../links/ad-host';
import { type Listing, toAd } from './catalog';

/** Null when the separate ad host works, or when there is none. */
export async function adHostProblem(
  { host, probeUrl }: Settings['ads'],
  listing: Listing,
): Promise<string | null> {
  if (!host) return null;
  return probeAdHost(probeUrl ?? toAd(listing, host).imageUrl, { expectImage: !probeUrl });
}
