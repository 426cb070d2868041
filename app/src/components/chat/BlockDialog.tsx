import { t } from '@lingui/core/macro';
import type { ChatMessage } from '@rpg/contract/chat';
import { excerpt, TEXT_LIMITS } from '@rpg/contract/text';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { setBlocked } from '@/lib/chat/use-chat';

export function BlockDialog({ message, onClose }: { message: ChatMessage; onClose: () => void }) {
  // Another moderator's block must not turn Yes into its opposite.
  const [blocks] = useState(message.status === 'visible');
  const name = message.authorName;
  const text = excerpt(message.text, TEXT_LIMITS.chat.max);
  return (
    <ConfirmDialog
      visible
      title={blocks ? t`Block this message?` : t`Unblock this message?`}
      message={t`${name}: ${text}`}
      yesLabel={t`Yes`}
      noLabel={t`No`}
      danger={blocks}
      onNo={onClose}
      onYes={() => {
        onClose();
        setBlocked(message, blocks);
      }}
    />
  );
}
