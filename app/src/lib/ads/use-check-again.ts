import { useState } from 'react';

import { refreshMe } from '../api/client';
import { activeSession } from '../session/state';
import { showToast } from '../toast';
import { checkSlot } from './slot';

const STILL_BLOCKED = 'The ad is still blocked on this device.';
const UNSURE = 'The check could not finish, so nothing has changed. Try again in a moment.';

export function useCheckAgain(onClear: () => void) {
  const [checking, setChecking] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function check(): Promise<void> {
    setChecking(true);
    setProblem(null);
    const finding = await checkSlot();
    // The lock may have been suspended or waived, which no load can tell.
    if (finding?.verdict === 'inconclusive') await refreshMe();
    setChecking(false);

    if (finding?.verdict === 'blocked') return setProblem(STILL_BLOCKED);
    if (!finding || activeSession()?.me.adLocked) return setProblem(UNSURE);
    if (finding.verdict === 'inconclusive' && !finding.noAd) return setProblem(UNSURE);
    onClear();
    showToast('All clear. Thank you for supporting the community.', { tone: 'success' });
  }

  return { check, checking, problem };
}
