import type { MessageDescriptor } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';

import { ChipBar } from './ChipBar';

const LEAD_IN = 120;

interface FilterChipsProps<Value extends string> {
  label: string;
  labels: Record<Value, MessageDescriptor>;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** All, or one of the choices. */
export function FilterChips<Value extends string>(props: FilterChipsProps<Value>) {
  const { label, labels, value, onChange } = props;
  const bar = useRef<ScrollView>(null);
  // A link can choose a chip that lies past the screen's edge.
  const [firstChoice] = useState(value);
  const bringIntoSight = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    bar.current?.scrollTo({ x: Math.max(0, layout.x - LEAD_IN), animated: false });
  return (
    <ChipBar label={label} ref={bar}>
      <Chip label={t`All`} selected={value === undefined} onPress={() => onChange(undefined)} />
      {(Object.keys(labels) as Value[]).map((choice) => (
        <View key={choice} onLayout={choice === firstChoice ? bringIntoSight : undefined}>
          <Chip
            label={t(labels[choice])}
            selected={choice === value}
            onPress={() => onChange(choice === value ? undefined : choice)}
          />
        </View>
      ))}
    </ChipBar>
  );
}
