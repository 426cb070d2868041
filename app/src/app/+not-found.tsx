import { t } from '@lingui/core/macro';
import { Redirect, router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useSession } from '@/lib/session/use-session';

export default function NotFoundScreen() {
  const { status } = useSession();
  if (status !== 'signedIn')
    return <Redirect href={status === 'banned' ? '/banned' : '/sign-in'} />;
  return (
    <Page title={t`Not found`} back="/">
      <EmptyState
        icon="map-outline"
        title={t`There is nothing at this address`}
        hint={t`The link may be old or mistyped.`}
        action={{ label: t`Go to Home`, onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
