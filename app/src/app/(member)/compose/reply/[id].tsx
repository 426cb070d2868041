import { t } from '@lingui/core/macro';
import { replyProblem } from '@rpg/contract/forum-rules';
import { router } from 'expo-router';
import { useState } from 'react';

import { PostEditor } from '@/components/forum/editor/PostEditor';
import { isRefusal } from '@/lib/api/failure';
import { useSubmitDraft } from '@/lib/drafts/use-submit-draft';
import { cachedPages } from '@/lib/forum/cache';
import { postLink, threadLink } from '@/lib/forum/places';
import { replyDelivery, useReplyDraft } from '@/lib/forum/use-reply';
import { useThread } from '@/lib/forum/use-thread';
import { useMe } from '@/lib/session/use-me';
import { useRouteParams } from '@/lib/use-route-params';

export default function ReplyScreen() {
  const { id } = useRouteParams<{ id: string }>();
  const userId = useMe().id;
  // Any page tells the thread's title and rights.
  const [page] = useState(() => cachedPages(id)[0]?.page ?? 1);
  const { known, query } = useThread(id, { page });
  const draft = useReplyDraft(id);
  const { submit, sending } = useSubmitDraft(draft, {
    ...replyDelivery(id),
    onSent: (post) => router.dismissTo(postLink(post)),
  });
  const lost = isRefusal(query.error, 'not_found') ? query.error : null;
  return (
    <PostEditor
      heading={t`Reply`}
      context={known?.thread.title}
      back={threadLink(id)}
      draft={draft}
      board={known?.board}
      refusal={(known ? replyProblem({ userId, ...known }) : lost)?.message}
      submit={{ label: t`Post reply`, sending, onPress: submit }}
    />
  );
}
