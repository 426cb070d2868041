import { isRestricted, type WriteRestriction } from '@rpg/contract/restrictions';
import { useEffect, useState } from 'react';

import { serverNow } from '../api/server-clock';
import { useMe } from '../session/use-me';

type WriteLock =
  { kind: 'adblock' | 'restricted' | 'terms' } | { kind: 'muted'; until: string; reason: string };

const LONGEST_WAIT_MS = 60 * 60_000;

/** Why the member cannot write in chat, messages or the forum now, or null. */
export function useWriteLock(restriction: WriteRestriction = 'post'): WriteLock | null {
  const { adLocked, mute, needsTerms, restrictions } = useMe();
  const [now, setNow] = useState(serverNow);
  const mutedUntil = mute ? Date.parse(mute.until) : 0;
  const muted = mutedUntil > now;

  useEffect(() => {
    if (!muted) return;
    const wait = Math.min(mutedUntil - serverNow(), LONGEST_WAIT_MS);
    const timer = setTimeout(() => setNow(serverNow()), wait + 1);
    return () => clearTimeout(timer);
  }, [muted, mutedUntil, now]);

  if (isRestricted(restrictions, restriction)) return { kind: 'restricted' };
  if (mute && muted) return { kind: 'muted', ...mute };
  if (adLocked) return { kind: 'adblock' };
  return needsTerms ? { kind: 'terms' } : null;
}
