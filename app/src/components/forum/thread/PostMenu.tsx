import { t } from '@lingui/core/macro';
import { deleteProblem, editProblem, hidingTool, replyProblem } from '@rpg/contract/forum-rules';
import type { ForumPost, ThreadPage } from '@rpg/contract/forum-shapes';
import { nodesOf, plainText } from '@rpg/contract/markup/post';
import { router } from 'expo-router';
import { useState } from 'react';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import { deleteOwnPost, setPostHidden } from '@/lib/forum/actions';
import { categoryLink, replyLink } from '@/lib/forum/places';
import { copyText } from '@/lib/clipboard';
import { shareLink } from '@/lib/forum/share';
import { useReplyDraft, withQuote } from '@/lib/forum/use-reply';
import { useMe } from '@/lib/session/use-me';
import { useWriteLock } from '@/lib/writing/use-write-lock';

import { VersionsSheet } from './VersionsSheet';

interface PostMenuProps {
  page: ThreadPage;
  /** The post is looked up anew at each change, so that the menu never acts on an old one. */
  postId: string | null;
  onClose: () => void;
}

type Step = { kind: 'report' | 'delete' | 'versions'; id: string };

export function PostMenu({ page, postId, onClose }: PostMenuProps) {
  const { board, thread, items } = page;
  const context = { userId: useMe().id, board, thread };
  const locked = useWriteLock() !== null;
  const reply = useReplyDraft(thread.id);
  const [step, setStep] = useState<Step | null>(null);
  const endStep = () => setStep(null);
  const chosen = items.find(({ id }) => id === postId);
  const subject = items.find(({ id }) => id === step?.id);

  function actionsFor(post: ForumPost): SheetAction[] {
    const { id, hidden } = post;
    const isLast = page.page === page.pageCount && id === items.at(-1)?.id;
    const quotable = !hidden && !post.pending && !locked && !replyProblem(context);
    const quote = () => reply.edit({ body: withQuote(reply.values.body, post) });
    const offered: (SheetAction | false)[] = [
      !editProblem(context, post) && {
        label: t`Edit`,
        icon: 'create-outline',
        disabled: locked,
        onPress: () =>
          router.push({ pathname: '/compose/edit/[id]', params: { id, thread: thread.id } }),
      },
      quotable && {
        label: t`Quote and reply`,
        icon: 'return-up-back',
        onPress: () => {
          quote();
          router.push(replyLink(thread.id));
        },
      },
      quotable && { label: t`Quote and read on`, icon: 'chatbox-outline', onPress: quote },
      !hidden && {
        label: t`Share link`,
        icon: 'share-social-outline',
        onPress: () => void shareLink(thread.id, id),
      },
      !hidden && {
        label: t`Copy text`,
        icon: 'copy-outline',
        onPress: () => void copyText(plainText(nodesOf(post)), t`Text copied.`),
      },
      board.canModerate &&
        (hidden || post.version > 1) && {
          label: hidden ? t`Read the hidden text` : t`Earlier versions`,
          icon: 'time-outline',
          onPress: () => setStep({ kind: 'versions', id }),
        },
      board.allows.includes(hidingTool(!hidden)) && {
        label: hidden ? t`Restore post` : t`Hide post`,
        icon: hidden ? 'eye-outline' : 'eye-off-outline',
        danger: !hidden,
        onPress: () => void setPostHidden(post, !hidden),
      },
      !deleteProblem(context, post, isLast) && {
        label: t`Delete`,
        icon: 'trash-outline',
        danger: true,
        onPress: () => setStep({ kind: 'delete', id }),
      },
      !hidden &&
        board.allows.includes('report') &&
        post.authorId !== context.userId && {
          label: t`Report`,
          icon: 'flag-outline',
          danger: true,
          onPress: () => setStep({ kind: 'report', id }),
        },
    ];
    return offered.filter((action) => action !== false);
  }

  async function remove(post: ForumPost): Promise<void> {
    endStep();
    if ((await deleteOwnPost(post)) && post.position === 1)
      router.dismissTo(categoryLink(board.id));
  }

  const own = chosen?.authorId === context.userId;
  const author = chosen?.authorName ?? '';
  const actions = chosen ? actionsFor(chosen) : [];
  return (
    <>
      <ActionSheet
        visible={actions.length > 0}
        title={own ? t`Your post` : t`Post by ${author}`}
        actions={actions}
        onClose={onClose}
      >
        {own && <WriteLockNote />}
      </ActionSheet>
      <ReportSheet
        subject={step?.kind === 'report' ? { kind: 'post', id: step.id } : null}
        onClose={endStep}
      />
      {subject && step?.kind === 'versions' && board.canModerate && (
        <VersionsSheet postId={subject.id} onClose={endStep} />
      )}
      {subject && step?.kind === 'delete' && (
        <ConfirmDialog
          visible
          title={subject.position === 1 ? t`Delete this thread?` : t`Delete this post?`}
          message={t`This cannot be undone.`}
          yesLabel={t`Delete`}
          danger
          onYes={() => void remove(subject)}
          onNo={endStep}
        />
      )}
    </>
  );
}
