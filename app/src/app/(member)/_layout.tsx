import { Stack } from 'expo-router';
import { useDeferredValue } from 'react';

import { WithRadioBar } from '@/components/radio/RadioBar';
import { AppStack } from '@/components/shell/AppStack';
import { BackgroundWork } from '@/components/shell/BackgroundWork';
import { CrashedDetail } from '@/components/shell/CrashScreen';
import { claimsOf } from '@/lib/session/token';
import { MeContext } from '@/lib/session/use-me';
import { useSession } from '@/lib/session/use-session';

export const unstable_settings = {
  // Puts Home under a screen that a link opened, so that Back leads there.
  anchor: '(drawer)',
  screenErrorBoundary: CrashedDetail,
};

export default function MemberLayout() {
  const session = useSession();
  const isDrawn = useDeferredValue(true, false);
  if (session.status !== 'signedIn') return null;
  return (
    <MeContext key={claimsOf(session.token)?.sid} value={session.me}>
      {isDrawn && <BackgroundWork />}
      <WithRadioBar>
        <AppStack>
          <Stack.Screen name="(drawer)" />
        </AppStack>
      </WithRadioBar>
    </MeContext>
  );
}
