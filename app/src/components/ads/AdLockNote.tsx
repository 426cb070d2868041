import { t } from '@lingui/core/macro';
import { AD_LOCK_NOTE } from '@rpg/contract/refusal';
import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';

import { AdLockSheet } from './AdLockSheet';

export function AdLockNote() {
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        icon="lock-closed-outline"
        message={AD_LOCK_NOTE}
        action={{ label: t`How to unlock`, onPress: () => setExplaining(true) }}
      />
      <AdLockSheet visible={explaining} onClose={() => setExplaining(false)} />
    </>
  );
}
