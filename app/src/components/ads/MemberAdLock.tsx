import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { lockBadge, lockNotice } from '@/lib/ads/labels';
import { useMemberLock, useRevokeExemption } from '@/lib/ads/use-lock-admin';
import { formatNumber } from '@/lib/format/number';
import { formatDateTime } from '@/lib/format/time';

import { ExemptionSheet } from './ExemptionSheet';
import { LockHistory } from './LockHistory';

/** The ad-block section of a member's page, with its own title. */
export function MemberAdLock({ userId }: { userId: string }) {
  const query = useMemberLock(userId);
  const { revoke, revoking } = useRevokeExemption(userId);
  const [asking, setAsking] = useState<'grant' | 'revoke' | null>(null);
  const close = () => setAsking(null);

  return (
    <>
      <SectionTitle title={t`Ad blocker`} />
      <QueryView query={query} compact>
        {(lock) => (
          <Panel rows>
            <DetailRow
              label={t`Ad-block lock`}
              hint={lock.lockState === 'enforced' ? undefined : lockNotice(lock.lockState).title}
              value={<Badge {...lockBadge(lock)} />}
            />
            <DetailRow
              label={t`Devices that block ads`}
              value={formatNumber(lock.blockedDevices)}
            />
            {lock.exemption?.until && (
              <DetailRow label={t`Exempt until`} value={formatDateTime(lock.exemption.until)} />
            )}
            <DetailRow
              icon="key-outline"
              label={lock.exemption ? t`Replace the exemption` : t`Grant an exemption`}
              onPress={() => setAsking('grant')}
            />
            {lock.exemption && (
              <DetailRow
                danger
                icon="close-circle-outline"
                label={revoking ? t`Revoking…` : t`Revoke the exemption`}
                onPress={() => setAsking('revoke')}
              />
            )}
          </Panel>
        )}
      </QueryView>
      {query.data && <LockHistory userId={userId} />}
      {asking === 'grant' && <ExemptionSheet userId={userId} onClose={close} />}
      <ConfirmDialog
        visible={asking === 'revoke'}
        title={t`Revoke the exemption?`}
        message={t`If the member still blocks ads, writing is disabled at once.`}
        yesLabel={t`Revoke`}
        danger
        onYes={() => {
          close();
          revoke();
        }}
        onNo={close}
      />
    </>
  );
}
