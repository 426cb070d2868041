import { t } from '@lingui/core/macro';
import type { ChatMessage } from '@rpg/contract/chat';
import { isErased } from '@rpg/contract/user';
import { router } from 'expo-router';
import { memo } from 'react';

import { MessageMenu } from '@/components/messaging/MessageMenu';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { profileLink } from '@/lib/forum/places';
import { useMe } from '@/lib/session/use-me';
import { useWriteLock } from '@/lib/writing/use-write-lock';

interface ChatMenuProps {
  message: ChatMessage | undefined;
  onReply: (id: string) => void;
  onBlock?: (id: string) => void;
  onClose: () => void;
}

export const ChatMenu = memo(function ChatMenu({
  message,
  onReply,
  onBlock,
  onClose,
}: ChatMenuProps) {
  const own = useMe().id === message?.authorId;
  const locked = useWriteLock() !== null;
  const visible = message?.status === 'visible';

  function actionsFor({ id, authorId, authorName }: ChatMessage): SheetAction[] {
    const offered: (SheetAction | false)[] = [
      visible &&
        !locked && { label: t`Reply`, icon: 'return-up-back-outline', onPress: () => onReply(id) },
      !isErased(authorName) && {
        label: t`View profile`,
        icon: 'person-outline',
        onPress: () => router.push(profileLink(authorId)),
      },
      !!onBlock && {
        label: visible ? t`Block message` : t`Unblock message`,
        icon: visible ? 'ban-outline' : 'eye-outline',
        danger: visible,
        onPress: () => onBlock(id),
      },
    ];
    return offered.filter((action) => action !== false);
  }

  return (
    <MessageMenu
      kind="chat"
      message={message ? { ...message, own } : null}
      actions={message && actionsFor(message)}
      reportable={visible && !own && message.channel !== 'admin'}
      onClose={onClose}
    />
  );
});
