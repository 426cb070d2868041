import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatDayLabel } from '@/lib/format/time';
import { useNow } from '@/lib/use-now';
import { themedStyles } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

export function DaySeparator({ at }: { at: string }) {
  const styles = useStyles();
  const now = useNow();
  return (
    <View style={styles.row}>
      <View style={styles.rule} />
      <AppText variant="meta" tone="muted" bold>
        {formatDayLabel(at, now)}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: palette.border },
}));
