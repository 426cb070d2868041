import type { PushFigures } from '@rpg/contract/pushes';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatNumber } from '@/lib/format/number';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

const PARTS = [
  { figure: 'delivered', label: 'Delivered', tone: 'success' },
  { figure: 'pending', label: 'Pending', tone: 'accent' },
  { figure: 'expired', label: 'Expired', tone: 'warning' },
  { figure: 'optedOut', label: 'Opted out', tone: 'muted' },
] as const;

export function DeliveryFigures({ figures }: { figures: PushFigures }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <>
      <View style={styles.bar}>
        {PARTS.map(({ figure, tone }) => (
          <View
            key={figure}
            style={{ flexGrow: figures[figure], backgroundColor: palette[tone] }}
          />
        ))}
      </View>
      <View style={styles.figures}>
        {PARTS.map(({ figure, label, tone }) => (
          <View
            key={figure}
            accessible
            role="group"
            aria-label={`${label}: ${formatNumber(figures[figure])}`}
          >
            <AppText variant="heading" tone={figures[figure] > 0 ? tone : 'muted'}>
              {formatNumber(figures[figure])}
            </AppText>
            <AppText variant="meta" tone="muted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: palette.sunken,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.md,
  },
}));
