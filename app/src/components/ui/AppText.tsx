import { withoutOverrides } from '@rpg/contract/bidi';
import { shownName } from '@rpg/contract/i18n';
import { use } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { InChrome } from '@/theme/large-text';
import { themedStyles } from '@/theme/themed-styles';
import { CHROME_FONT_SCALE, typeScale } from '@/theme/tokens';

const TONES = ['text', 'muted', 'onBrand', 'accent', 'danger', 'success', 'warning'] as const;
type TextTone = (typeof TONES)[number];

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: TextTone;
  bold?: boolean;
  center?: boolean;
  /** Caps the system's font scale. A page's header and footer do that for all their text. */
  chrome?: boolean;
}

export function AppText(props: AppTextProps) {
  const { variant = 'body', tone = 'text', bold, center, chrome, style, children, ...text } = props;
  const tones = useTones();
  const capped = use(InChrome) || chrome;
  // Android scales a line height past the cap, so there the font's own serves.
  const overCap = capped && PixelRatio.getFontScale() > CHROME_FONT_SCALE;
  return (
    <Text
      maxFontSizeMultiplier={capped ? CHROME_FONT_SCALE : undefined}
      {...text}
      style={[
        variants[variant],
        styles.breakable,
        tones[tone],
        bold && styles.bold,
        center && styles.center,
        overCap && styles.natural,
        style,
      ]}
    >
      {typeof children === 'string' ? withoutOverrides(shownName(children)) : children}
    </Text>
  );
}

const variants = StyleSheet.create(typeScale);

// A style from a sheet is worked out once, and any other at each draw.
const useTones = themedStyles((palette) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])),
);

const styles = StyleSheet.create({
  // A phone breaks a word that is too long for its box. A browser would widen the box.
  breakable: Platform.select<object>({ web: { overflowWrap: 'anywhere' }, default: {} }),
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
  natural: { lineHeight: undefined },
});
