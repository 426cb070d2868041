import { AdLockNote } from '@/components/ads/AdLockNote';
import { Notice } from '@/components/ui/Notice';
import { formatMoment } from '@/lib/format/time';
import { useWriteLock } from '@/lib/writing/use-write-lock';

/** Says why writing is disabled. Draws nothing while it is allowed. */
export function WriteLockNote() {
  const lock = useWriteLock();
  if (!lock) return null;
  if (lock.kind === 'muted') {
    const title = `You are muted until ${formatMoment(lock.until)}.`;
    return <Notice tone="warning" icon="mic-off-outline" title={title} message={lock.reason} />;
  }
  return <AdLockNote />;
}
