import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';

import { EditPostForm } from '@/components/forum/editor/EditPostForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { QueryState } from '@/components/ui/QueryView';
import { postLink } from '@/lib/forum/places';
import { postSourceQuery } from '@/lib/forum/queries';
import { useThread } from '@/lib/forum/use-thread';
import { useMe } from '@/lib/session/use-me';
import { useRouteParams } from '@/lib/use-route-params';

export default function EditPostScreen() {
  const { id, thread: threadId } = useRouteParams<{ id: string; thread: string }>();
  const me = useMe();
  const { query } = useThread(threadId, { post: id });
  const post = query.data?.items.find((item) => item.id === id);
  const editable = post?.authorId === me.id && !post.hidden;
  // Only the website has its posts' tags.
  const needsSource = editable && query.data?.board.onWebsite === true;
  const source = useQuery({ ...postSourceQuery(id), enabled: needsSource });

  if (query.data && editable && (source.data || !needsSource))
    return <EditPostForm page={query.data} post={{ ...post, ...source.data }} />;
  return (
    <Page title={t`Edit post`} back={postLink({ id, threadId })}>
      <QueryState<unknown> query={needsSource ? source : query}>
        {() => (
          <EmptyState
            icon="lock-closed-outline"
            title={t`This post cannot be edited`}
            hint={t`It was removed, or someone else wrote it.`}
          />
        )}
      </QueryState>
    </Page>
  );
}
