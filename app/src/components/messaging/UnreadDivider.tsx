import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

export function UnreadDivider() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.rule} />
      <AppText variant="meta" tone="danger" bold>{t`New messages`}</AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.md },
  rule: { flex: 1, height: 1, backgroundColor: palette.danger },
}));
