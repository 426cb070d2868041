import { t } from '@lingui/core/macro';
import type { AdminEntry } from '@rpg/contract/admin-list';
import { translate } from '@rpg/contract/phrase';

import { GroupBadges } from '@/components/members/GroupBadges';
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
    <Badge label={t`Online`} tone="success" icon="ellipse" />
  ) : (
    <Badge label={t`Offline`} tone="neutral" />
  );
  const onlyATitle = admin.groups.some(({ title }) => title === admin.rank);
  return (
    <CardRow
      leading={<Initial name={admin.name} />}
      title={admin.name}
      subtitle={onlyATitle ? null : translate(admin.rankPhrase, admin.rank)}
      trailing={live && presence}
      onPress={onOpen}
    >
      <GroupBadges groups={admin.groups} />
    </CardRow>
  );
}
