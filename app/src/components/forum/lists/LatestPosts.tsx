import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { FetchAhead } from '@/components/ui/FetchAhead';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { fetchPostAhead } from '@/lib/forum/ahead';
import { useRecentPosts } from '@/lib/forum/use-forum';
import { useNow } from '@/lib/use-now';

import { noRecentPosts, RecentPostRow } from './RecentPostRow';

const SHOWN = 5;

export function LatestPosts() {
  const recent = useRecentPosts();
  const now = useNow();
  const shown = recent.data?.items.slice(0, SHOWN) ?? [];
  return (
    <>
      <SectionTitle
        title={t`Latest posts`}
        action={{ label: t`See all`, onPress: () => router.navigate('/recent') }}
      />
      <QueryView
        query={recent}
        compact
        isEmpty={({ items }) => items.length === 0}
        empty={noRecentPosts()}
      >
        {() => (
          <Panel rows label={t`Latest posts`}>
            {shown.map((post) => (
              <RecentPostRow key={post.id} post={post} now={now} compact />
            ))}
          </Panel>
        )}
      </QueryView>
      <FetchAhead rows={shown} fetchRow={fetchPostAhead} version={recent.dataUpdatedAt} />
    </>
  );
}
