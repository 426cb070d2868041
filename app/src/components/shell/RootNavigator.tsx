import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { UpdateNotice } from '@/components/session/UpdateNotice';
import { useAppearance } from '@/lib/community/use-appearance';
import { useLinkAfterSignIn } from '@/lib/deep-link';
import { useFirstContentWatch } from '@/lib/first-content';
import { useLanguage } from '@/lib/language/current';
import { updateNotice } from '@/lib/session/state';
import { useSession } from '@/lib/session/use-session';
import { useStore } from '@/lib/store';

import { AppStack } from './AppStack';

export function RootNavigator() {
  const { status } = useSession();
  const refusal = useStore(updateNotice);
  const hasAppearance = useAppearance();
  const language = useLanguage();
  const loading = status === 'loading' || (status === 'signedOut' && !hasAppearance);

  useLinkAfterSignIn(loading ? 'loading' : status);
  useFirstContentWatch(!loading);
  useEffect(() => {
    if (!loading) void hideAsync();
  }, [loading]);

  // With no navigator yet, the link that opened the app waits for the session.
  if (loading) return null;
  if (refusal !== null) return <UpdateNotice message={refusal} />;
  return (
    // Components word their text as they render, so another language draws them all afresh.
    <AppStack key={language}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(member)" options={NO_SLIDE} />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(guest)/sign-in" options={NO_SLIDE} />
      </Stack.Protected>
      <Stack.Protected guard={status === 'banned'}>
        <Stack.Screen name="banned" options={NO_SLIDE} />
      </Stack.Protected>
    </AppStack>
  );
}

const NO_SLIDE = { animation: 'none' } as const;
