import { ActivityIndicator, type ViewProps } from 'react-native';

import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space, TOUCH_SIZE } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';
import { useLastingBusy, useSinglePress } from './use-double-tap-guard';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface PillButtonProps extends LabelledAction {
  variant?: 'primary' | 'secondary' | 'danger' | 'quiet';
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
  style?: ViewProps['style'];
}

const INK = {
  primary: 'onBrand',
  danger: 'onBrand',
  secondary: 'accent',
  quiet: 'accent',
} as const;

export function PillButton(props: PillButtonProps) {
  const { label, onPress, variant = 'primary', icon, disabled, style } = props;
  const busy = useLastingBusy(props.busy ?? false);
  const press = useSinglePress(onPress, props.busy !== undefined);
  const styles = useStyles();
  const tone = disabled ? 'muted' : INK[variant];
  const ink = usePalette()[tone];
  const flat = disabled && variant !== 'quiet';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={[styles.pill, flat ? styles.flat : styles[variant], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Glyph name={icon} color={ink} />}
      <AppText variant="heading" tone={tone} center style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: palette.brand, boxShadow: palette.buttonShadow },
  secondary: { backgroundColor: palette.accentTint },
  danger: { backgroundColor: palette.dangerFill },
  // Its words line up with the text around it.
  quiet: { minWidth: TOUCH_SIZE, paddingHorizontal: 0 },
  flat: { backgroundColor: palette.border },
  label: { flexShrink: 1 },
}));
