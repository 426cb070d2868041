import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { refreshMe } from '../api/client';
import { activeSession } from '../session/state';
import { showToast } from '../toast';
import { checkSlot } from './slot';

export function useCheckAgain(onClear: () => void) {
  const [checking, setChecking] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function check(): Promise<void> {
    setChecking(true);
    setProblem(null);
    const { status } = await checkSlot();
    // The lock may have been suspended or waived, which no load can tell.
    if (status === 'inconclusive' || status === 'noAd') await refreshMe();
    setChecking(false);

    if (status === 'blocked') return setProblem(t`The ad is still blocked on this device.`);
    if (activeSession()?.me.adLocked) {
      return setProblem(t`Ads cannot be checked now, so nothing has changed. Try again later.`);
    }
    onClear();
    if (status === 'loaded') {
      showToast(t`All clear. Thank you for supporting the community.`, { tone: 'success' });
    } else {
      showToast(t`Ads cannot be checked now. Writing is not locked.`);
    }
  }

  return { check, checking, problem };
}
