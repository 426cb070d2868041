import { t } from '@lingui/core/macro';
import { hidingTool, isDestination, retitleProblem } from '@rpg/contract/forum-rules';
import type { ThreadPage } from '@rpg/contract/forum-shapes';
import { router } from 'expo-router';
import { useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { changeThreadWithUndo, setFollowing } from '@/lib/forum/actions';
import { categoryLink } from '@/lib/forum/places';
import { shareLink } from '@/lib/forum/share';
import type { ThreadChanges } from '@/lib/forum/writes';
import { setAlwaysLoadPictures, useAlwaysLoadPictures } from '@/lib/markup/pictures';
import { useMe } from '@/lib/session/use-me';
import { useWriteLock } from '@/lib/writing/use-write-lock';

import { BoardPicker } from '../BoardPicker';
import { TitleSheet } from './TitleSheet';

interface ThreadMenuProps {
  page: ThreadPage;
  visible: boolean;
  onClose: () => void;
}

export function ThreadMenu({ page: { board, thread }, visible, onClose }: ThreadMenuProps) {
  const userId = useMe().id;
  const writeLocked = useWriteLock() !== null;
  const alwaysLoads = useAlwaysLoadPictures();
  const [step, setStep] = useState<'title' | 'move' | null>(null);
  const endStep = () => setStep(null);
  const change = (fields: ThreadChanges) => void changeThreadWithUndo(thread, fields);
  const { id, following, pinned, locked, hidden } = thread;
  const { allows, title: boardTitle } = board;
  const canRetitle = !thread.titleHidden && !retitleProblem({ userId, board, thread });

  const offered: (SheetAction | false)[] = [
    {
      label: following ? t`Stop following` : t`Follow`,
      icon: following ? 'bookmark' : 'bookmark-outline',
      onPress: () => void setFollowing(id, !following),
    },
    { label: t`Share link`, icon: 'share-social-outline', onPress: () => void shareLink(id) },
    {
      label: alwaysLoads ? t`Load pictures only on a tap` : t`Always load pictures`,
      icon: 'image-outline',
      onPress: () => setAlwaysLoadPictures(!alwaysLoads),
    },
    {
      label: t`Go to ${boardTitle}`,
      icon: 'albums-outline',
      onPress: () => router.dismissTo(categoryLink(board.id)),
    },
    canRetitle && {
      label: t`Change the title`,
      icon: 'create-outline',
      disabled: writeLocked && thread.authorId === userId,
      onPress: () => setStep('title'),
    },
    allows.includes('pin') && {
      label: pinned ? t`Unpin` : t`Pin`,
      icon: 'pin-outline',
      onPress: () => change({ pinned: !pinned }),
    },
    allows.includes('lock') && {
      label: locked ? t`Unlock` : t`Lock`,
      icon: locked ? 'lock-open-outline' : 'lock-closed-outline',
      onPress: () => change({ locked: !locked }),
    },
    allows.includes('move') && {
      label: t`Move`,
      icon: 'arrow-redo-outline',
      onPress: () => setStep('move'),
    },
    allows.includes(hidingTool(!hidden)) && {
      label: hidden ? t`Restore thread` : t`Hide thread`,
      icon: hidden ? 'eye-outline' : 'eye-off-outline',
      danger: !hidden,
      onPress: () => change({ hidden: !hidden }),
    },
  ];

  return (
    <>
      <ActionSheet
        visible={visible}
        title={thread.title}
        actions={offered.filter((action) => action !== false)}
        onClose={onClose}
      />
      {step === 'title' && canRetitle && <TitleSheet thread={thread} onClose={endStep} />}
      {step === 'move' && allows.includes('move') && (
        <BoardPicker
          title={t`Move to`}
          offers={(to) => to.id !== board.id && isDestination(board, to)}
          onPick={(to) => change({ categoryId: to.id })}
          onClose={endStep}
        />
      )}
    </>
  );
}
