import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { PostEditor } from '@/components/forum/PostEditor';
import { cachedPages } from '@/lib/forum/cache';
import { postLink, threadLink } from '@/lib/forum/places';
import { publishReply } from '@/lib/forum/writes';
import { useRouteParams } from '@/lib/use-route-params';

export default function ReplyScreen() {
  const { id } = useRouteParams<{ id: string }>();
  return (
    <PostEditor
      heading={t`Reply`}
      context={cachedPages(id)[0]?.page.thread.title}
      back={threadLink(id)}
      submitLabel={t`Post reply`}
      draftName={`reply/${id}`}
      send={({ body, clientKey }) => publishReply(id, { body, clientKey })}
      onSent={(post) => router.dismissTo(postLink(post))}
    />
  );
}
