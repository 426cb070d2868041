import { Notice } from '@/components/ui/Notice';
import { openSystemSettings } from '@/lib/notifications/permission';
import { usePermission } from '@/lib/notifications/use-permission';

import { PermissionPrimer } from './PermissionPrimer';

const BLOCKED = {
  tone: 'warning',
  icon: 'notifications-off-outline',
  title: 'Notifications are blocked',
} as const;

export function PermissionBanner() {
  const { permission, ask } = usePermission();
  if (permission === 'unasked') return <PermissionPrimer onAllow={ask} />;
  if (permission === 'unsupported') {
    return <Notice message="This browser cannot show notifications. The phone app can." />;
  }
  if (permission !== 'denied') return null;
  return openSystemSettings ? (
    <Notice
      {...BLOCKED}
      message="Your phone shows none of these until you allow them."
      action={{ label: 'Open system settings', onPress: openSystemSettings }}
    />
  ) : (
    <Notice {...BLOCKED} message="Allow them in this site's settings, beside the address bar." />
  );
}
