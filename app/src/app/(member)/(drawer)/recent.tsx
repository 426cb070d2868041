import { t } from '@lingui/core/macro';

import { AdSlot } from '@/components/ads/AdSlot';
import { noRecentPosts, RecentPostRow } from '@/components/forum/lists/RecentPostRow';
import { ListPage } from '@/components/ui/ListPage';
import { fetchPostAhead } from '@/lib/forum/ahead';
import { useRecentPosts } from '@/lib/forum/use-forum';
import { useNow } from '@/lib/use-now';

export default function RecentPostsScreen() {
  const recent = useRecentPosts();
  const now = useNow();
  return (
    <ListPage
      title={t`Recent posts`}
      live
      query={recent}
      items={recent.data?.items}
      keyOf={({ id }) => id}
      fetchAhead={fetchPostAhead}
      renderItem={(post) => <RecentPostRow post={post} now={now} />}
      empty={noRecentPosts()}
      trailer={<AdSlot />}
    />
  );
}
