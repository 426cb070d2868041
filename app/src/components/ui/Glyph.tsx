import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, memo } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/themed-styles';

import type { ICON_NAMES } from './icon-names';

type Listed = (typeof ICON_NAMES)[number];
export type GlyphName = ComponentProps<typeof Ionicons>['name'] & (Listed | `${Listed}-outline`);

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** Otherwise the first icon asks for it, and it competes with the first screen's data. */
export const loadIconFont = (): void => void Ionicons.loadFont().catch(() => undefined);

export const Glyph = memo(function Glyph({ name, size = 20, color }: GlyphProps) {
  const palette = usePalette();
  // The box holds the icon's place while its font loads.
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color ?? palette.muted} />
    </View>
  );
});
