import { ActivityIndicator } from 'react-native';

import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, TOUCH_SIZE } from '@/theme/tokens';

import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';
import { useSinglePress } from './use-double-tap-guard';

export interface IconButtonProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'filled' | 'onBrand';
  busy?: boolean;
  disabled?: boolean;
  size?: number;
}

const INK = { plain: 'muted', tinted: 'accent', filled: 'onBrand', onBrand: 'onBrand' } as const;

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'plain', busy, disabled, size = TOUCH_SIZE } = props;
  const press = useSinglePress(onPress, busy !== undefined);
  const styles = useStyles();
  const ink = usePalette()[INK[variant]];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={[styles.round, styles[variant], { width: size, height: size }, disabled && styles.off]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Glyph name={icon} size={Math.round(size / 2)} color={ink} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  plain: {},
  tinted: { backgroundColor: palette.accentTint },
  filled: { backgroundColor: palette.brand },
  onBrand: { backgroundColor: palette.onBrandWell },
  off: { opacity: 0.4 },
}));
