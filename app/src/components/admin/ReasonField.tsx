import { t } from '@lingui/core/macro';
import { TEXT_LIMITS } from '@rpg/contract/text';

import { Field } from '@/components/ui/Field';

interface ReasonFieldProps {
  draft: { values: { reason: string }; edit: (change: { reason: string }) => void };
  error?: string | null;
  shownToMember?: boolean;
}

export function ReasonField({ draft, error, shownToMember }: ReasonFieldProps) {
  return (
    <Field
      label={t`Reason`}
      hint={shownToMember ? t`The member sees this.` : undefined}
      value={draft.values.reason}
      onChangeText={(reason) => draft.edit({ reason })}
      limit={TEXT_LIMITS.reason}
      error={error}
      multiline
    />
  );
}
