import { t } from '@lingui/core/macro';
import { adBlockerActive } from '@rpg/contract/session';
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
        message={adBlockerActive().message}
        action={{ label: t`How to unlock`, onPress: () => setExplaining(true) }}
      />
      <AdLockSheet visible={explaining} onClose={() => setExplaining(false)} />
    </>
  );
}
