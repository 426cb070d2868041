import { Platform, View } from 'react-native';

import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space, TOUCH_SIZE } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: GlyphName;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, icon, disabled }: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'onBrand' : disabled ? 'muted' : 'text';
  const ink = usePalette()[tone];
  // A chosen button is "pressed" to a browser and "selected" to a phone.
  const state = { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: selected };
  return (
    <Touchable {...state} disabled={disabled} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Glyph name={icon} size={16} color={ink} />}
        <AppText variant="small" tone={tone} bold style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brand },
  label: { flexShrink: 1 },
}));
