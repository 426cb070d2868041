import { StyleSheet, View } from 'react-native';

import { toneColors, type Tone } from '@/theme/palette';
import { usePalette } from '@/theme/themed-styles';
import { radius } from '@/theme/tokens';

import { Glyph, type GlyphName } from './Glyph';

interface IconSquareProps {
  icon: GlyphName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconSquare({ icon, tone = 'accent', size = 40, round }: IconSquareProps) {
  const { ink, tint } = toneColors(usePalette(), tone);
  const borderRadius = round ? radius.pill : radius.md;
  return (
    <View style={[styles.box, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      <Glyph name={icon} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
