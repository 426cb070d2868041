import type { ChatMessage } from '@rpg/contract/chat';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { setBlocked } from '@/lib/chat/use-chat';

export function BlockDialog({ message, onClose }: { message: ChatMessage; onClose: () => void }) {
  const blocks = message.status === 'visible';
  return (
    <ConfirmDialog
      visible
      title={blocks ? 'Block this message?' : 'Unblock this message?'}
      message={`${message.authorName}: ${message.text}`}
      danger={blocks}
      onNo={onClose}
      onYes={() => {
        onClose();
        setBlocked(message, blocks);
      }}
    />
  );
}
