import { RESTRICTION_NOTES, type WriteRestriction } from '@rpg/contract/restrictions';

import { AdLockNote } from '@/components/ads/AdLockNote';
import { Notice } from '@/components/ui/Notice';
import { useWriteLock } from '@/lib/writing/use-write-lock';

import { MuteNote } from './MuteNote';
import { TermsNote } from './TermsNote';

/** Says why writing is disabled. Draws nothing while it is allowed. */
export function WriteLockNote({ restriction = 'post' }: { restriction?: WriteRestriction }) {
  const lock = useWriteLock(restriction);
  if (!lock) return null;
  if (lock.kind === 'muted') return <MuteNote until={lock.until} reason={lock.reason} />;
  if (lock.kind === 'adblock') return <AdLockNote />;
  if (lock.kind === 'terms') return <TermsNote />;
  const { message } = RESTRICTION_NOTES[restriction]();
  return <Notice tone="warning" icon="lock-closed-outline" message={message} />;
}
