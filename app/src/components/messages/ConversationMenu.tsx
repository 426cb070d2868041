import { t } from '@lingui/core/macro';
import type { Conversation } from '@rpg/contract/messages';

import { MemberSheet } from '@/components/members/MemberSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { setArchived, setMuted } from '@/lib/messages/writes';

interface ConversationMenuProps {
  conversation: Conversation | null;
  onClose: () => void;
  onArchived?: () => void;
}

function actionsFor({ id, archived, muted, standalone }: Conversation, onArchived?: () => void) {
  const archive: SheetAction = {
    label: archived ? t`Move to the inbox` : t`Move to the archive`,
    icon: 'archive-outline',
    onPress: () => void setArchived(id, !archived, archived ? undefined : onArchived),
  };
  const mute: SheetAction = {
    label: muted ? t`Unmute this conversation` : t`Mute this conversation`,
    icon: muted ? 'notifications-outline' : 'notifications-off-outline',
    onPress: () => void setMuted(id, !muted),
  };
  return standalone ? [archive] : [archive, mute];
}

export function ConversationMenu({ conversation, onClose, onArchived }: ConversationMenuProps) {
  const actions = conversation ? actionsFor(conversation, onArchived) : [];
  if (conversation?.standalone)
    return <ActionSheet visible title={conversation.counterpartName} {...{ actions, onClose }} />;
  return (
    <MemberSheet
      inConversation
      member={
        conversation && { id: conversation.counterpartId, name: conversation.counterpartName }
      }
      actions={actions}
      onClose={onClose}
    />
  );
}
