import { t } from '@lingui/core/macro';
import type { Person } from '@rpg/contract/moderation';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { formatMoment } from '@/lib/format/time';
import { formatMuteLength } from '@/lib/moderation/labels';
import { useMuteInForce } from '@/lib/moderation/queries';
import { useMuteForm } from '@/lib/moderation/use-sanction-forms';

import { MuteFields } from './MuteFields';

export function MuteSheet({ member, onClose }: { member: Person; onClose: () => void }) {
  const { id, name } = member;
  const mutedUntil = useMuteInForce(id)?.until ?? null;
  const form = useMuteForm(id, mutedUntil, onClose);
  const length = formatMuteLength(form.values.minutes);
  const until = formatMoment(mutedUntil);
  return (
    <Sheet visible onClose={onClose} title={t`Mute ${name}`}>
      <AppText
        variant="small"
        tone="muted"
      >{t`They can still read, but not write in the chatbox, private messages or the forum.`}</AppText>
      {mutedUntil && (
        <Notice
          tone="warning"
          icon="volume-mute-outline"
          message={t`Already muted until ${until}`}
        />
      )}
      <MuteFields {...form} mutedUntil={mutedUntil} />
      {form.problem && <Notice tone="danger" message={form.problem} />}
      <PillButton
        variant="danger"
        label={t`Mute for ${length}`}
        disabled={!form.ready}
        busy={form.sending}
        onPress={form.send}
      />
    </Sheet>
  );
}
