import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useSession } from '@/lib/session/use-session';

const START = { signedIn: '/', loading: '/', signedOut: '/sign-in', banned: '/banned' } as const;

export default function NotFoundScreen() {
  const start = START[useSession().status];
  return (
    <Page title="Not found" back={start}>
      <EmptyState
        icon="map-outline"
        title="There is nothing at this address"
        hint="The link may be old or mistyped."
        action={{ label: 'Go to the start', onPress: () => router.dismissTo(start) }}
      />
    </Page>
  );
}
