import { View } from 'react-native';

import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { AppText } from './AppText';

const MOST = 99;

export function CountPill({ count }: { count: number | null | undefined }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.pill}>
      <AppText variant="meta" tone="onBrand" bold center chrome>
        {count > MOST ? `${MOST}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minWidth: 24,
    minHeight: 24,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.brand,
  },
}));
