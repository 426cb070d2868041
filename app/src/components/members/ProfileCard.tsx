import { t } from '@lingui/core/macro';
import type { PublicProfile } from '@rpg/contract/members';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Initial } from '@/components/ui/Initial';
import { Panel } from '@/components/ui/Panel';
import { formatDate } from '@/lib/format/time';
import { readableColor } from '@/theme/readable';
import { usePalette } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

import { GroupBadges } from './GroupBadges';

export function ProfileCard({ profile }: { profile: PublicProfile }) {
  const palette = usePalette();
  const { username, rank, groups, registeredAt } = profile;
  const colour = groups[0]?.colour;
  const date = formatDate(registeredAt);
  return (
    <Panel style={styles.card}>
      <Initial name={username} size={72} />
      <AppText
        role="heading"
        variant="title"
        chrome
        center
        selectable
        style={!!colour && { color: readableColor(colour, palette) }}
      >
        {username}
      </AppText>
      {!!rank && <Badge label={rank} icon="ribbon-outline" />}
      <GroupBadges groups={groups} centred />
      {!!registeredAt && (
        <AppText variant="small" tone="muted" center>
          {t`Registered ${date}`}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, padding: space.xl },
});
