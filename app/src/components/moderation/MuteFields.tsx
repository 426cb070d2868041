import { t } from '@lingui/core/macro';
import type { MuteOrder } from '@rpg/contract/sanctions';
import { TEXT_LIMITS } from '@rpg/contract/text';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Panel } from '@/components/ui/Panel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Wrap } from '@/components/ui/Wrap';
import { formatMoment } from '@/lib/format/time';
import { formatMuteLength } from '@/lib/moderation/labels';
import { MUTE_CHOICES, outlasts } from '@/lib/moderation/use-sanction-forms';

interface MuteFieldsProps {
  values: MuteOrder;
  edit: (change: Partial<MuteOrder>) => void;
  reasonError?: string | null;
  /** The end of the mute in force. */
  mutedUntil: string | null;
}

export function MuteFields({ values, edit, reasonError, mutedUntil }: MuteFieldsProps) {
  const until = formatMoment(mutedUntil);
  return (
    <>
      <Wrap label={t`Length of the mute`}>
        {MUTE_CHOICES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatMuteLength(minutes)}
            selected={minutes === values.minutes}
            onPress={() => edit({ minutes })}
          />
        ))}
      </Wrap>
      {outlasts(mutedUntil, values.minutes) && (
        <Panel rows>
          <SwitchRow
            icon="time-outline"
            label={t`Shorten the mute in force`}
            hint={
              values.shorten
                ? t`It would have lasted until ${until}`
                : t`The longer mute stays, until ${until}`
            }
            value={values.shorten ?? false}
            onChange={(shorten) => edit({ shorten })}
          />
        </Panel>
      )}
      <Field
        label={t`Reason`}
        hint={t`The member sees this.`}
        value={values.reason}
        onChangeText={(reason) => edit({ reason })}
        limit={TEXT_LIMITS.reason}
        error={reasonError}
      />
    </>
  );
}
