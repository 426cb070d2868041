import { t } from '@lingui/core/macro';
import type { Group } from '@rpg/contract/groups';
import type { User } from '@rpg/contract/user';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatDateTime } from '@/lib/format/time';
import { space } from '@/theme/tokens';

import { GroupBadges } from '../members/GroupBadges';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { DetailRow } from '../ui/DetailRow';
import { Initial } from '../ui/Initial';
import { Panel } from '../ui/Panel';

function banText({ banned, banUntil }: User): string {
  if (!banned) return t`Not banned`;
  const end = formatDateTime(banUntil);
  return banUntil ? t`Banned until ${end}` : t`Banned with no end date`;
}

export function IdentityCard({ user, groups = [] }: { user: User; groups?: Group[] }) {
  return (
    <Panel rows>
      <View style={styles.head}>
        <Initial name={user.username} size={72} />
        <AppText role="heading" variant="title" chrome center selectable>
          {user.username}
        </AppText>
        {!!user.rank && (
          <View>
            <Badge label={user.rank} tone="accent" icon="ribbon-outline" />
          </View>
        )}
        <GroupBadges groups={groups} centred />
      </View>
      <DetailRow
        icon="person-outline"
        label={t`Role`}
        value={user.role === 'admin' ? t`Admin` : t`Player`}
      />
      <DetailRow
        icon="calendar-outline"
        label={t`Registered`}
        value={formatDate(user.registeredAt)}
      />
      <DetailRow
        icon="time-outline"
        label={t`Last login`}
        value={formatDateTime(user.lastLoginAt)}
      />
      <DetailRow
        icon={user.banned ? 'ban-outline' : 'shield-checkmark-outline'}
        label={t`Ban status`}
        value={banText(user)}
        danger={user.banned}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: space.sm, padding: space.xl },
});
