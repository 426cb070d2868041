import { muteLength, type MuteOrder } from '@rpg/contract/sanctions';
import { TEXT_LIMITS } from '@rpg/contract/text';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Wrap } from '@/components/ui/Wrap';
import { MUTE_CHOICES } from '@/lib/moderation/use-sanction-forms';

interface MuteFieldsProps {
  values: MuteOrder;
  edit: (change: Partial<MuteOrder>) => void;
  reasonError: string | null;
}

export function MuteFields({ values, edit, reasonError }: MuteFieldsProps) {
  return (
    <>
      <Wrap label="Length of the mute">
        {MUTE_CHOICES.map((minutes) => (
          <Chip
            key={minutes}
            label={muteLength(minutes)}
            selected={minutes === values.minutes}
            onPress={() => edit({ minutes })}
          />
        ))}
      </Wrap>
      <Field
        label="Reason"
        hint="The member sees this."
        value={values.reason}
        onChangeText={(reason) => edit({ reason })}
        limit={TEXT_LIMITS.reason}
        error={reasonError}
      />
    </>
  );
}
