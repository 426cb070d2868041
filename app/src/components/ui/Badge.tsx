import { StyleSheet, View } from 'react-native';

import { toneColors, type Tone } from '@/theme/palette';
import { usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: GlyphName;
  /** The colour of a dot before the label. */
  dot?: string | null;
}

export function Badge({ label, tone = 'accent', icon, dot }: BadgeProps) {
  const { ink, tint } = toneColors(usePalette(), tone);
  // The outer row keeps the badge from stretching in a column, and centred in a row.
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon && <Glyph name={icon} size={icon === 'ellipse' ? 8 : 13} color={ink} />}
        {!!dot && <Glyph name="ellipse" size={8} color={dot} />}
        <AppText variant="meta" bold style={[styles.label, { color: ink }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.xxs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
