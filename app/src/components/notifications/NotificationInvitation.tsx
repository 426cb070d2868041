import { useInvitation } from '@/lib/notifications/use-invitation';
import { usePermission } from '@/lib/notifications/use-permission';

import { PermissionPrimer } from './PermissionPrimer';

export function NotificationInvitation() {
  const { permission, ask } = usePermission();
  const { open, decline } = useInvitation();
  if (permission !== 'unasked' || !open) return null;
  return <PermissionPrimer onAllow={() => void ask().then(decline)} onDecline={decline} />;
}
