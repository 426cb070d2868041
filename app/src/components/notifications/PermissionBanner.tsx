import { t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import { openSystemSettings } from '@/lib/notifications/permission';
import { usePermission } from '@/lib/notifications/use-permission';

import { PermissionPrimer } from './PermissionPrimer';

export function PermissionBanner() {
  const { permission, ask } = usePermission();
  if (permission === 'unasked') return <PermissionPrimer onAllow={ask} />;
  if (permission === 'unsupported') {
    return <Notice message={t`This browser cannot show notifications. The phone app can.`} />;
  }
  if (permission !== 'denied') return null;
  const blocked = {
    tone: 'warning',
    icon: 'notifications-off-outline',
    title: t`Notifications are blocked`,
  } as const;
  return openSystemSettings ? (
    <Notice
      {...blocked}
      message={t`Your phone shows none of these until you allow them.`}
      action={{ label: t`Open system settings`, onPress: openSystemSettings }}
    />
  ) : (
    <Notice {...blocked} message={t`Allow them in this site's settings, beside the address bar.`} />
  );
}
