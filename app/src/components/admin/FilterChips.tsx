import type { MessageDescriptor } from '@lingui/core';
import { t } from '@lingui/core/macro';

import { Chip } from '@/components/ui/Chip';

import { ChipBar } from './ChipBar';

interface FilterChipsProps<Value extends string> {
  label: string;
  labels: Record<Value, MessageDescriptor>;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** All, or one of the choices. */
export function FilterChips<Value extends string>(props: FilterChipsProps<Value>) {
  const { label, labels, value, onChange } = props;
  return (
    <ChipBar label={label}>
      <Chip label={t`All`} selected={value === undefined} onPress={() => onChange(undefined)} />
      {(Object.keys(labels) as Value[]).map((choice) => (
        <Chip
          key={choice}
          label={t(labels[choice])}
          selected={choice === value}
          onPress={() => onChange(choice === value ? undefined : choice)}
        />
      ))}
    </ChipBar>
  );
}
