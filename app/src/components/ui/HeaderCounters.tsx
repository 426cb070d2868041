import { View } from 'react-native';

import { formatNumber } from '@/lib/format/number';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Counter {
  label: string;
  value: string | number | null | undefined;
  /** Opens what it counts. */
  onPress?: () => void;
}

export function HeaderCounters({ counters }: { counters: Counter[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {counters.map(({ label, value, onPress }) => {
        const Box = onPress ? Touchable : View;
        return (
          <Box key={label} accessible onPress={onPress} style={styles.counter}>
            <AppText variant="title" tone="onBrand" numberOfLines={1} adjustsFontSizeToFit>
              {typeof value === 'string' ? value : formatNumber(value)}
            </AppText>
            <AppText variant="meta" tone="onBrand">
              {label}
            </AppText>
          </Box>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', gap: space.sm },
  counter: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.onBrandWell,
  },
}));
