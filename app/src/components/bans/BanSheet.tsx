import { plural, t } from '@lingui/core/macro';
import type { Person } from '@rpg/contract/moderation';

import { ReasonField } from '@/components/admin/ReasonField';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { Wrap } from '@/components/ui/Wrap';
import { MINUTES_PER_DAY, useBanForm } from '@/lib/bans/writes';

const LENGTHS = [...[1, 3, 7, 30, 365].map((days) => days * MINUTES_PER_DAY), null];

function lengthLabel(minutes: number | null): string {
  if (minutes === null) return t`For good`;
  const days = minutes / MINUTES_PER_DAY;
  return plural(days, { one: '# day', other: '# days' });
}

function buttonLabel(minutes: number | null): string {
  if (minutes === null) return t`Ban for good`;
  const days = minutes / MINUTES_PER_DAY;
  return plural(days, { one: 'Ban for # day', other: 'Ban for # days' });
}

export function BanSheet({
  member: { id, name },
  onClose,
}: {
  member: Person;
  onClose: () => void;
}) {
  const { draft, send, sending, problem, reasonError } = useBanForm(id, onClose);
  return (
    <Sheet visible onClose={onClose} title={t`Ban ${name}`}>
      <AppText variant="small" tone="muted">
        {t`They are signed out of the app at once. The website and the game are not affected.`}
      </AppText>
      <Wrap label={t`Length of the ban`}>
        {LENGTHS.map((minutes) => (
          <Chip
            key={minutes}
            label={lengthLabel(minutes)}
            selected={minutes === draft.values.minutes}
            onPress={() => draft.edit({ minutes })}
          />
        ))}
      </Wrap>
      <ReasonField draft={draft} error={reasonError} shownToMember />
      {problem && <Notice tone="danger" message={problem} />}
      <PillButton
        variant="danger"
        label={buttonLabel(draft.values.minutes)}
        busy={sending}
        onPress={send}
      />
    </Sheet>
  );
}
