import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { space } from '@/theme/tokens';

interface PermissionPrimerProps {
  onAllow: () => void;
  onDecline?: () => void;
}

/** The system asks only once or twice, so the reason comes before its prompt. */
export function PermissionPrimer({ onAllow, onDecline }: PermissionPrimerProps) {
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <IconSquare icon="notifications-outline" />
        <View style={styles.grow}>
          <AppText variant="heading">Know when someone writes</AppText>
          <AppText variant="small" tone="muted">
            Hear about private messages, forum replies, live streams and news from the admins.
            Private text is never shown.
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {onDecline && <PillButton variant="quiet" label="Not now" onPress={onDecline} />}
        <PillButton
          variant="secondary"
          label="Allow notifications"
          onPress={onAllow}
          style={styles.wide}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  row: { flexDirection: 'row', gap: space.md },
  grow: { flex: 1, gap: space.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  wide: { flexGrow: 1 },
});
