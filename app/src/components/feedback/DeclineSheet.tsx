import { t } from '@lingui/core/macro';
import { TEXT_LIMITS } from '@rpg/contract/text';

import { Field } from '@/components/ui/Field';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { useDeclineForm } from '@/lib/feedback/use-decline-form';

export function DeclineSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { draft, sending, error, send } = useDeclineForm(id, onClose);
  return (
    <Sheet visible onClose={onClose} title={t`Decline the request for erasure`}>
      <Field
        label={t`Reason`}
        hint={t`The member sees this.`}
        value={draft.values.reason}
        onChangeText={(reason) => draft.edit({ reason })}
        limit={TEXT_LIMITS.reason}
        error={error}
        multiline
      />
      <PillButton label={t`Decline request`} variant="danger" busy={sending} onPress={send} />
    </Sheet>
  );
}
