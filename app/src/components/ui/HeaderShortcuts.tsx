import { useWindowDimensions, View } from 'react-native';

import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { CountPill, countedLabel } from './CountPill';
import { Glyph, type GlyphName } from './Glyph';
import type { LabelledAction } from './PillButton';
import { Touchable } from './Touchable';

export interface Shortcut extends LabelledAction {
  icon: GlyphName;
  /** Shown instead of the icon, as a narrow phone has no room for both. */
  count?: number;
}

/** On a narrower screen, icons would push the third shortcut to a line of its own. */
const WIDTH_FOR_ICONS = 340;

export function HeaderShortcuts({ shortcuts }: { shortcuts: Shortcut[] }) {
  const styles = useStyles();
  const { onBrand } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const withIcons = width / fontScale >= WIDTH_FOR_ICONS;
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, count, onPress }) => (
        <Touchable
          key={label}
          aria-label={countedLabel(label, count)}
          onPress={() => onPress()}
          style={styles.shortcut}
        >
          {!count && withIcons && <Glyph name={icon} size={18} color={onBrand} />}
          <AppText variant="small" tone="onBrand" bold>
            {label}
          </AppText>
          <CountPill count={count} onBrand />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.onBrandWell,
  },
}));
