import { plural, t } from '@lingui/core/macro';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import { BULK_REMOVAL_CHOICES } from '@/lib/moderation/use-sanction-forms';

interface BulkRemovalPeriodProps {
  hours: number;
  onChange: (hours: number) => void;
}

function periodLabel(hours: number): string {
  const days = hours / 24;
  return days > 1
    ? plural(days, { one: 'Last # day', other: 'Last # days' })
    : plural(hours, { 1: 'Last hour', one: 'Last # hour', other: 'Last # hours' });
}

export function BulkRemovalPeriod({ hours, onChange }: BulkRemovalPeriodProps) {
  return (
    <Wrap label={t`Period`}>
      {BULK_REMOVAL_CHOICES.map((choice) => (
        <Chip
          key={choice}
          label={periodLabel(choice)}
          selected={choice === hours}
          onPress={() => onChange(choice)}
        />
      ))}
    </Wrap>
  );
}
