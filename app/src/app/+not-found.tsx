import { Redirect, router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useSession } from '@/lib/session/use-session';

export default function NotFoundScreen() {
  const { status } = useSession();
  if (status !== 'signedIn')
    return <Redirect href={status === 'banned' ? '/banned' : '/sign-in'} />;
  return (
    <Page title="Not found" back="/">
      <EmptyState
        icon="map-outline"
        title="There is nothing at this address"
        hint="The link may be old or mistyped."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
