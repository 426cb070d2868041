import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { usePalette } from '@/theme/themed-styles';

// The two ends of a 160° line through a square.
const START = { x: 0.32, y: 0 };
const END = { x: 0.68, y: 1 };

export function Gradient({ style, ...props }: ViewProps) {
  const { gradient } = usePalette();
  return (
    <LinearGradient
      {...props}
      colors={gradient}
      start={START}
      end={END}
      style={[{ backgroundColor: gradient[0] }, style]}
    />
  );
}
