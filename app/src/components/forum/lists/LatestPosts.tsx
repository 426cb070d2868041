import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { postLink } from '@/lib/forum/places';
import { useRecentPosts } from '@/lib/forum/use-forum';
import { useNow } from '@/lib/use-now';

import { noRecentPosts, RecentPostRow } from './RecentPostRow';

const SHOWN = 5;

export function LatestPosts() {
  const recent = useRecentPosts();
  const now = useNow();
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
        {({ items }) => (
          <Panel rows label={t`Latest posts`}>
            {items.slice(0, SHOWN).map((post) => (
              <RecentPostRow
                key={post.id}
                post={post}
                now={now}
                compact
                onOpen={() => router.push(postLink(post))}
              />
            ))}
          </Panel>
        )}
      </QueryView>
    </>
  );
}
