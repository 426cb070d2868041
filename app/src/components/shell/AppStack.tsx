import { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

import { usePalette } from '@/theme/themed-styles';

type AppStackProps = Pick<ComponentProps<typeof Stack>, 'children' | 'screenLayout'>;

/** Every screen draws its own header. */
export function AppStack({ children, screenLayout }: AppStackProps) {
  const { page } = usePalette();
  return (
    <Stack
      screenLayout={screenLayout}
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
