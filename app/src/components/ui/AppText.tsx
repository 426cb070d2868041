import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '@/theme/themed-styles';
import { CHROME_FONT_SCALE, typeScale } from '@/theme/tokens';

export type TextTone = 'text' | 'muted' | 'onBrand' | 'accent' | 'danger' | 'success' | 'warning';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: TextTone;
  bold?: boolean;
  center?: boolean;
  /** For text in bars that cannot scroll: caps the system's font scale. */
  chrome?: boolean;
}

export function AppText(props: AppTextProps) {
  const { variant = 'body', tone = 'text', bold, center, chrome, style, ...text } = props;
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={chrome ? CHROME_FONT_SCALE : undefined}
      {...text}
      style={[variants[variant], { color }, bold && styles.bold, center && styles.center, style]}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
});
