import { Platform, StyleSheet, Switch, View } from 'react-native';

import { useLargeText } from '@/theme/large-text';
import { usePalette } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import type { GlyphName } from './Glyph';
import { IconSquare } from './IconSquare';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange?: (value: boolean) => void;
  hint?: string;
  icon?: GlyphName;
  disabled?: boolean;
}

export function SwitchRow({ label, value, onChange, hint, icon, disabled }: SwitchRowProps) {
  const palette = usePalette();
  const large = useLargeText();
  return (
    <View style={styles.row}>
      {/* The words widen the switch's target; screen readers meet only the switch itself. */}
      <Touchable
        role={undefined}
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange?.(!value)}
        style={styles.caption}
      >
        {icon && !large && (
          <IconSquare icon={icon} size={32} tone={disabled ? 'neutral' : 'accent'} />
        )}
        <View style={styles.words}>
          <AppText tone={disabled ? 'muted' : 'text'}>{label}</AppText>
          {!!hint && (
            <AppText variant="meta" tone="muted">
              {hint}
            </AppText>
          )}
        </View>
      </Touchable>
      <Switch
        // A phone's Switch does not read `aria-label`.
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: palette.switchOff, true: palette.brand }}
        style={disabled && styles.off}
        thumbColor={palette.onBrand}
        {...(Platform.OS === 'web' && { activeThumbColor: palette.onBrand })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
  caption: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  off: { opacity: 0.4 },
});
