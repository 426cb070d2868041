import { useAdCheck } from '@/lib/ads/use-ad-check';

/** Loads and checks the ad whichever screen is open, also one that has no slot. */
export function AdCheck() {
  useAdCheck();
  return null;
}
