import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import { BULK_REMOVAL_CHOICES } from '@/lib/moderation/use-sanction-forms';

interface BulkRemovalPeriodProps {
  hours: number;
  onChange: (hours: number) => void;
}

const periodLabel = (hours: number) =>
  hours === 1 ? 'Last hour' : hours > 24 ? `Last ${hours / 24} days` : `Last ${hours} hours`;

export function BulkRemovalPeriod({ hours, onChange }: BulkRemovalPeriodProps) {
  return (
    <Wrap label="Period">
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
