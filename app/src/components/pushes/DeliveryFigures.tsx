import { msg, t } from '@lingui/core/macro';
import type { PushFigures } from '@rpg/contract/pushes';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatNumber } from '@/lib/format/number';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

const PARTS = [
  { figure: 'delivered', label: msg`Delivered`, tone: 'success' },
  { figure: 'pending', label: msg`Pending`, tone: 'accent' },
  { figure: 'expired', label: msg`Expired`, tone: 'warning' },
  { figure: 'optedOut', label: msg`Opted out`, tone: 'muted' },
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
            aria-label={`${t(label)}: ${formatNumber(figures[figure])}`}
          >
            <AppText variant="heading" tone={figures[figure] > 0 ? tone : 'muted'}>
              {formatNumber(figures[figure])}
            </AppText>
            <AppText variant="meta" tone="muted">
              {t(label)}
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
