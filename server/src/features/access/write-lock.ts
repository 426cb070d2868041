import type { Call } from '@rpg/contract/call';
import { termsNotAccepted } from '@rpg/contract/community';
import { isRestricted } from '@rpg/contract/restrictions';
import { adBlockerActive, youAreMuted } from '@rpg/contract/session';

import { Refusal } from '../../core/refusal';
import { type Caller, muteOf } from './caller';
import { restrictedRefusal, restrictionsOf } from './restrictions';

interface Standing {
  now: number;
  isAdLocked(caller: Caller): boolean;
  needsTerms(caller: Caller): boolean;
}

/** Why the member may not make this write: a restriction, a mute, the ad-block lock or the terms. */
export function writeRefusal(
  caller: Caller,
  { lock, restriction = 'post', publishes }: Pick<Call, 'lock' | 'restriction' | 'publishes'>,
  body: Record<string, unknown>,
  { now, isAdLocked, needsTerms }: Standing,
): Refusal | null {
  const mute = muteOf(caller, now);
  const muted = mute && new Refusal('muted', youAreMuted({ reason: mute.reason }));
  if (lock !== 'locked') return publishes?.some((field) => body[field]) ? muted : null;

  if (isRestricted(restrictionsOf(caller), restriction)) return restrictedRefusal(restriction);
  if (muted) return muted;
  if (isAdLocked(caller)) return new Refusal('adblock', adBlockerActive());
  return needsTerms(caller) ? new Refusal('forbidden', termsNotAccepted()) : null;
}
