import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette } from '@/theme/themed-styles';

/** Every screen draws its own header. */
export function AppStack({ children }: { children?: ReactNode }) {
  const { page } = usePalette();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: page },
        // From iOS 26 a swipe anywhere goes back, and so would a drag across a chart.
        fullScreenGestureEnabled: false,
      }}
    >
      {children}
    </Stack>
  );
}
