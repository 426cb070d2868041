import type { AdminEntry } from '@rpg/contract/admin-list';

import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';

interface AdminRowProps {
  admin: AdminEntry;
  /** False for a cached list, which cannot say who is online now. */
  live: boolean;
  onOpen?: () => void;
}

export function AdminRow({ admin, live, onOpen }: AdminRowProps) {
  const presence = admin.online ? (
    <Badge label="Online" tone="success" icon="ellipse" />
  ) : (
    <Badge label="Offline" tone="neutral" />
  );
  return (
    <CardRow
      leading={<Initial name={admin.name} />}
      title={admin.name}
      subtitle={admin.rank}
      trailing={live && presence}
      onPress={onOpen}
    />
  );
}
