import { t } from '@lingui/core/macro';

import { AdSlot } from '@/components/ads/AdSlot';
import { CommunityLinks } from '@/components/community/CommunityLinks';
import { CommunityLogo } from '@/components/community/CommunityLogo';
import { LatestPosts } from '@/components/forum/lists/LatestPosts';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { NotificationInvitation } from '@/components/notifications/NotificationInvitation';
import { MiniPlayer } from '@/components/radio/MiniPlayer';
import { HomeShortcuts } from '@/components/shell/HomeShortcuts';
import { StatusCard } from '@/components/status/StatusCard';
import { Page } from '@/components/ui/Page';
import { PageBar } from '@/components/ui/page-bar';
import { useCommunity } from '@/lib/community/use-community';
import { queryClient } from '@/lib/query/query-client';
import { useMe } from '@/lib/session/use-me';

export default function HomeScreen() {
  const { name } = useCommunity();
  const { username } = useMe();
  return (
    // The mini-player stands in for the radio's bar.
    <PageBar value={null}>
      <Page
        title={name}
        subtitle={t`Welcome, ${username}`}
        aside={
          <>
            <CommunityLogo size={36} />
            <NotificationBell />
          </>
        }
        headerExtra={<HomeShortcuts />}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      >
        <StatusCard />
        <NotificationInvitation />
        <MiniPlayer />
        <LatestPosts />
        <CommunityLinks />
        <AdSlot />
      </Page>
    </PageBar>
  );
}
