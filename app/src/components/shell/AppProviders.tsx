import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CatcherUnderOverlays } from '@/components/ui/SecondTapCatcher';
import { KeyboardProvider } from '@/lib/keyboard';
import { useDeviceSignals } from '@/lib/network/use-device-signals';
import { queryClient } from '@/lib/query/query-client';
import { themedStyles } from '@/theme/themed-styles';

/** The router itself provides the safe area, and the drawer its own root for gestures. */
export function AppProviders({ children }: { children: ReactNode }) {
  const styles = useStyles();
  useDeviceSignals();
  return (
    <View style={styles.app}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          {children}
        </QueryClientProvider>
      </KeyboardProvider>
      <CatcherUnderOverlays />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({ app: { flex: 1, backgroundColor: palette.page } }));
