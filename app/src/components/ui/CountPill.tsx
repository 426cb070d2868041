import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glyph } from './Glyph';

const MOST = 99;

interface CountPillProps {
  count: number | null | undefined;
  /** White, for the header. */
  onBrand?: boolean;
}

/** What a screen reader says for a control that shows a count. */
export const countedLabel = (label: string, count: CountPillProps['count']): string =>
  count ? t`${label}, ${plural(count, { one: '# new', other: '# new' })}` : label;

const cappedCount = (count: number): string => (count > MOST ? `${MOST}+` : `${count}`);

export function CountPill({ count, onBrand }: CountPillProps) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.pill, onBrand && styles.white]}>
      <AppText variant="meta" tone="onBrand" bold center chrome style={onBrand && styles.blue}>
        {cappedCount(count)}
      </AppText>
    </View>
  );
}

/** Stands before a count when one of the messages names the member. */
export function MentionPill() {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles.mention]}>
      <Glyph name="at" size={18} color={usePalette().onBrand} />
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
  mention: { alignItems: 'center', paddingHorizontal: 0, backgroundColor: palette.dangerFill },
  white: { backgroundColor: palette.onBrand },
  blue: { color: palette.brand },
}));
