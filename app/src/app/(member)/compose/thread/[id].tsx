import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { PostEditor } from '@/components/forum/PostEditor';
import { categoryLink, threadLink } from '@/lib/forum/places';
import { useCategory } from '@/lib/forum/use-forum';
import { publishThread } from '@/lib/forum/writes';
import { useRouteParams } from '@/lib/use-route-params';

export default function NewThreadScreen() {
  const { id } = useRouteParams<{ id: string }>();
  return (
    <PostEditor
      heading={t`New thread`}
      context={useCategory(id)?.title}
      back={categoryLink(id)}
      submitLabel={t`Post thread`}
      draftName={`thread/${id}`}
      withTitle
      send={(post) => publishThread(id, post)}
      onSent={(thread) => router.replace(threadLink(thread.id))}
    />
  );
}
