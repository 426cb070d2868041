import '@/lib/start-up';

import { AppProviders } from '@/components/shell/AppProviders';
import { RootNavigator } from '@/components/shell/RootNavigator';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
