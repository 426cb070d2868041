import { t } from '@lingui/core/macro';
import type { Conversation, PrivateMessage } from '@rpg/contract/messages';
import { isErased } from '@rpg/contract/user';
import { useState } from 'react';

import { MessageMenu } from '@/components/messaging/MessageMenu';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { deleteMessage } from '@/lib/messages/writes';
import { useMe } from '@/lib/session/use-me';

interface PrivateMessageMenuProps {
  conversation: Conversation;
  message: PrivateMessage | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function PrivateMessageMenu(props: PrivateMessageMenuProps) {
  const { conversation, message, onClose, onDeleted } = props;
  const me = useMe();
  const [doomed, setDoomed] = useState<PrivateMessage | null>(null);
  const [busy, setBusy] = useState(false);
  const authorName = conversation.standalone?.senderName ?? conversation.counterpartName;
  const own = message?.senderId === me.id;
  const mayRecall = doomed?.senderId === me.id && doomed.subject !== null && !doomed.read;

  async function confirm(): Promise<void> {
    if (!doomed) return;
    setBusy(true);
    const isGone = await deleteMessage(doomed);
    setBusy(false);
    setDoomed(null);
    if (isGone) onDeleted?.();
  }

  return (
    <>
      <MessageMenu
        kind="pm"
        message={message && { ...message, authorName, own }}
        reportable={!own && !isErased(authorName)}
        actions={[
          {
            label: t`Delete for me`,
            icon: 'trash-outline',
            danger: true,
            onPress: () => setDoomed(message),
          },
        ]}
        onClose={onClose}
      />
      <ConfirmDialog
        visible={!!doomed}
        title={t`Delete this message?`}
        message={
          mayRecall
            ? t`It leaves your mailbox for good. If its recipient has not collected it yet, the website takes it back from them too.`
            : t`It leaves your mailbox for good. Anyone else who has it keeps their copy.`
        }
        yesLabel={t`Delete`}
        danger
        busy={busy}
        onYes={() => void confirm()}
        onNo={() => setDoomed(null)}
      />
    </>
  );
}
