import { t } from '@lingui/core/macro';
import { boardNotFound, cannotPost } from '@rpg/contract/forum-rules';
import { router } from 'expo-router';

import { PostEditor } from '@/components/forum/editor/PostEditor';
import { Page } from '@/components/ui/Page';
import { QueryState } from '@/components/ui/QueryView';
import { useDraft } from '@/lib/drafts/use-draft';
import { useSubmitDraft } from '@/lib/drafts/use-submit-draft';
import { categoryLink, threadLink } from '@/lib/forum/places';
import { useCategories } from '@/lib/forum/use-forum';
import { amendThread, publishThread } from '@/lib/forum/writes';
import { useRouteParams } from '@/lib/use-route-params';

export default function NewThreadScreen() {
  const { id } = useRouteParams<{ id: string }>();
  const boards = useCategories();
  const board = boards.data?.items.find((one) => one.id === id);
  const draft = useDraft(`thread/${id}`, { title: '', body: board?.template ?? '' });
  const { submit, sending } = useSubmitDraft(draft, {
    send: (post) => publishThread(id, post),
    amend: amendThread,
    onSent: (thread) => router.replace(threadLink(thread.id)),
  });

  // Typing before the board is known would leave its template out.
  if (!boards.data && !draft.dirty) {
    return (
      <Page title={t`New thread`} back={categoryLink(id)}>
        <QueryState query={boards}>{() => null}</QueryState>
      </Page>
    );
  }
  const problem = board ? !board.canPost && cannotPost() : boards.data && boardNotFound();
  return (
    <PostEditor
      heading={t`New thread`}
      context={board?.title}
      back={categoryLink(id)}
      draft={draft}
      board={board}
      refusal={problem ? problem.message : undefined}
      submit={{ label: t`Post thread`, sending, onPress: submit }}
    />
  );
}
