import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { RowContent } from '@/components/ui/RowContent';
import { space } from '@/theme/tokens';

interface PermissionPrimerProps {
  onAllow: () => void;
  onDecline?: () => void;
}

/** The system asks only once or twice, so the reason comes before its prompt. */
export function PermissionPrimer({ onAllow, onDecline }: PermissionPrimerProps) {
  return (
    <Panel style={styles.panel}>
      <RowContent
        leading={<IconSquare icon="notifications-outline" />}
        title={t`Know when someone writes`}
        subtitle={t`Messages, replies, live streams and news. Private text is never shown.`}
      />
      <View style={styles.actions}>
        {onDecline && <PillButton variant="quiet" label={t`Not now`} onPress={onDecline} />}
        <PillButton
          variant="secondary"
          label={t`Allow notifications`}
          onPress={onAllow}
          style={styles.wide}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  wide: { flexGrow: 1 },
});
