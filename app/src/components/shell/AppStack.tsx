import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette } from '@/theme/themed-styles';

/** Every screen draws its own masthead. */
export function AppStack({ children }: { children?: ReactNode }) {
  const { page } = usePalette();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
      {children}
    </Stack>
  );
}
