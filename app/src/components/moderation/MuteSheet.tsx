import type { Person } from '@rpg/contract/moderation';
import { muteLength } from '@rpg/contract/sanctions';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { useMuteForm } from '@/lib/moderation/use-sanction-forms';

import { MuteFields } from './MuteFields';

export function MuteSheet({ member, onClose }: { member: Person; onClose: () => void }) {
  const form = useMuteForm(member.id, onClose);
  return (
    <Sheet visible onClose={onClose} title={`Mute ${member.name}`}>
      <AppText variant="small" tone="muted">
        They can still read, but not write in the chatbox, private messages or the forum.
      </AppText>
      <MuteFields {...form} />
      {form.problem && <Notice tone="danger" message={form.problem} />}
      <PillButton
        variant="danger"
        label={`Mute for ${muteLength(form.values.minutes)}`}
        busy={form.sending}
        onPress={form.submit}
      />
    </Sheet>
  );
}
