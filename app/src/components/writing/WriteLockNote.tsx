import { AdLockNote } from '@/components/ads/AdLockNote';
import { useWriteLock } from '@/lib/writing/use-write-lock';

import { MuteNote } from './MuteNote';

/** Says why writing is disabled. Draws nothing while it is allowed. */
export function WriteLockNote() {
  const lock = useWriteLock();
  if (!lock) return null;
  if (lock.kind === 'muted') return <MuteNote until={lock.until} reason={lock.reason} />;
  return <AdLockNote />;
}
