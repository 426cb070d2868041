import { t } from '@lingui/core/macro';
import type { ForumPost } from '@rpg/contract/forum-shapes';
import { router } from 'expo-router';
import { useState } from 'react';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import { useMe } from '@/lib/session/use-me';
import { useWriteLock } from '@/lib/writing/use-write-lock';

interface PostMenuProps {
  post: ForumPost | null;
  onClose: () => void;
}

export function PostMenu({ post, onClose }: PostMenuProps) {
  const own = useMe().id === post?.authorId;
  const author = post?.authorName ?? '';
  const locked = useWriteLock() !== null;
  const [reportedId, setReportedId] = useState<string | null>(null);

  const actionFor = ({ id, threadId }: ForumPost): SheetAction =>
    own
      ? {
          label: t`Edit`,
          icon: 'create-outline',
          disabled: locked,
          onPress: () =>
            router.push({ pathname: '/compose/edit/[id]', params: { id, thread: threadId } }),
        }
      : { label: t`Report`, icon: 'flag-outline', danger: true, onPress: () => setReportedId(id) };

  return (
    <>
      {post && (
        <ActionSheet
          visible
          title={own ? t`Your post` : t`Post by ${author}`}
          actions={[actionFor(post)]}
          onClose={onClose}
        >
          {own && <WriteLockNote />}
        </ActionSheet>
      )}
      <ReportSheet
        subject={reportedId ? { kind: 'post', id: reportedId } : null}
        onClose={() => setReportedId(null)}
      />
    </>
  );
}
