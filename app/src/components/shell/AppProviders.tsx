import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ui/ToastHost';
import { useDeviceSignals } from '@/lib/network/use-device-signals';
import { queryClient } from '@/lib/query/query-client';
import { themedStyles } from '@/theme/themed-styles';

/** The router itself provides the safe area, above the root layout. */
export function AppProviders({ children }: { children: ReactNode }) {
  const styles = useStyles();
  useDeviceSignals();
  return (
    <GestureHandlerRootView style={styles.app}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          {children}
          <ToastHost />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) => ({ app: { flex: 1, backgroundColor: palette.page } }));
