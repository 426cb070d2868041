import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import type { LabelledAction } from './PillButton';
import { Touchable } from './Touchable';

export function SectionTitle({ title, action }: { title: string; action?: LabelledAction }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="small" tone="accent" bold>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.sm },
  title: { flex: 1, paddingHorizontal: space.xs, paddingVertical: space.sm },
  action: { justifyContent: 'center', paddingLeft: space.lg, paddingRight: space.xs },
});
