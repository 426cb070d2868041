import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 10, lg: 16, xl: 24, pill: 999 } as const;

// React Native applies the system's font scale to the line height too.
const textStyle = (fontSize: number, fontWeight: TextStyle['fontWeight']) => ({
  fontSize,
  fontWeight,
  lineHeight: Math.round(fontSize * 1.35),
});

export const typeScale = {
  tiny: textStyle(11, '400'),
  meta: textStyle(12, '400'),
  small: textStyle(14, '400'),
  body: textStyle(16, '400'),
  heading: textStyle(16, '600'),
  title: textStyle(20, '700'),
  display: textStyle(26, '700'),
};

export const TOUCH_SIZE = 44;
const CONTENT_WIDTH = 520;
export const CHROME_FONT_SCALE = 1.3;
export const PRESSED_OPACITY = 0.65;
/** How far the first card reaches into the header. */
export const CARD_OVERLAP = 20;

export const contentColumn = {
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
} as const satisfies ViewStyle;

export const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });
