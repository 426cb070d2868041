import { plural, t } from '@lingui/core/macro';
import { MAX_EXEMPTION_DAYS } from '@rpg/contract/ads';

import { ReasonField } from '@/components/admin/ReasonField';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { Wrap } from '@/components/ui/Wrap';
import { useExemptionForm } from '@/lib/ads/use-lock-admin';

const LENGTHS = [1, 7, 30, 90, MAX_EXEMPTION_DAYS];

export function ExemptionSheet({ userId, onClose }: { userId: string; onClose: () => void }) {
  const { draft, send, sending, problem, reasonError } = useExemptionForm(userId, onClose);
  return (
    <Sheet visible onClose={onClose} title={t`Exempt from the lock`}>
      <AppText variant="small" tone="muted">
        {t`The member can write even while the ad is blocked. Only staff see the reason.`}
      </AppText>
      <Wrap label={t`Length`}>
        {LENGTHS.map((days) => (
          <Chip
            key={days}
            label={plural(days, { one: '# day', other: '# days' })}
            selected={days === draft.values.days}
            onPress={() => draft.edit({ days })}
          />
        ))}
      </Wrap>
      <ReasonField draft={draft} error={reasonError ?? problem} />
      <PillButton label={t`Grant exemption`} busy={sending} onPress={send} />
    </Sheet>
  );
}
