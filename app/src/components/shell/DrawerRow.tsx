import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { cappedCount, CountPill, countedLabel } from '@/components/ui/CountPill';
import { Glyph } from '@/components/ui/Glyph';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import type { Section } from './sections';

export interface DrawerRowProps extends Pick<Section, 'icon'> {
  label: string;
  selected?: boolean;
  count?: number | null;
  mentions?: number;
  onPress: () => void;
}

export function DrawerRow({ label, icon, selected, count, mentions, onPress }: DrawerRowProps) {
  const styles = useStyles();
  const { accent, muted } = usePalette();
  const counted = countedLabel(label, count);
  return (
    <Touchable
      aria-label={
        mentions
          ? t`${counted}, ${plural(mentions, { one: '# mention', other: '# mentions' })}`
          : counted
      }
      aria-current={selected ? 'page' : undefined}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <Glyph
        name={selected ? icon : `${icon}-outline`}
        size={22}
        color={selected ? accent : muted}
      />
      <AppText tone={selected ? 'accent' : 'text'} bold={selected} style={styles.label}>
        {label}
      </AppText>
      {!!mentions && (
        <View>
          <Badge icon="at" tone="danger" label={cappedCount(mentions)} />
        </View>
      )}
      <CountPill count={count} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: palette.accentTint },
  label: { flex: 1 },
}));
