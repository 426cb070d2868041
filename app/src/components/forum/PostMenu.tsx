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
  const locked = useWriteLock() !== null;
  const [reportedId, setReportedId] = useState<string | null>(null);

  const actionFor = ({ id, threadId }: ForumPost): SheetAction =>
    own
      ? {
          label: 'Edit',
          icon: 'create-outline',
          disabled: locked,
          onPress: () =>
            router.push({ pathname: '/compose/edit/[id]', params: { id, thread: threadId } }),
        }
      : { label: 'Report', icon: 'flag-outline', danger: true, onPress: () => setReportedId(id) };

  return (
    <>
      {post && (
        <ActionSheet
          visible
          title={own ? 'Your post' : `Post by ${post.authorName}`}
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
