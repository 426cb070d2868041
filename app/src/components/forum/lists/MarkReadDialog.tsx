import { t } from '@lingui/core/macro';
import type { Board } from '@rpg/contract/forum-shapes';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { markRead } from '@/lib/forum/actions';

interface MarkReadDialogProps {
  visible: boolean;
  /** Without one, the whole forum. */
  board?: Board;
  onClose: () => void;
}

export function MarkReadDialog({ visible, board, onClose }: MarkReadDialogProps) {
  const name = board?.title ?? '';
  return (
    <ConfirmDialog
      visible={visible}
      title={board ? t`Mark all of ${name} as read?` : t`Mark the whole forum as read?`}
      yesLabel={t`Mark as read`}
      onYes={() => {
        onClose();
        void markRead(board?.id);
      }}
      onNo={onClose}
    />
  );
}
