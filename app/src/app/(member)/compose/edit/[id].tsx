import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { PostEditor } from '@/components/forum/PostEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { postLink } from '@/lib/forum/places';
import { useThreadPage } from '@/lib/forum/use-forum';
import { publishEdit } from '@/lib/forum/writes';
import { useMe } from '@/lib/session/use-me';
import { useRouteParams } from '@/lib/use-route-params';

export default function EditPostScreen() {
  const { id, thread: threadId } = useRouteParams<{ id: string; thread: string }>();
  const me = useMe();
  const { query, thread } = useThreadPage(threadId, { post: id });
  const post = query.data?.items.find((item) => item.id === id);
  const back = postLink({ id, threadId });

  if (post?.authorId !== me.id || post.hidden) {
    return (
      <Page title={t`Edit post`} back={back}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="lock-closed-outline"
              title={t`This post cannot be edited`}
              hint={t`It was removed, or someone else wrote it.`}
            />
          )}
        </QueryView>
      </Page>
    );
  }
  return (
    <PostEditor
      heading={t`Edit post`}
      context={thread?.title}
      back={back}
      submitLabel={t`Save`}
      draftName={`edit/${id}`}
      original={post.body}
      send={({ body }) => publishEdit(id, body)}
      onSent={() => router.dismissTo(back)}
    />
  );
}
