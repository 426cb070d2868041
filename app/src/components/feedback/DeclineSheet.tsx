import { t } from '@lingui/core/macro';

import { ReasonField } from '@/components/admin/ReasonField';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { useDeclineForm } from '@/lib/feedback/use-decline-form';

export function DeclineSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { draft, sending, problem, reasonError, send } = useDeclineForm(id, onClose);
  return (
    <Sheet visible onClose={onClose} title={t`Decline the request for erasure`}>
      <ReasonField draft={draft} error={reasonError ?? problem} shownToMember />
      <PillButton label={t`Decline request`} variant="danger" busy={sending} onPress={send} />
    </Sheet>
  );
}
