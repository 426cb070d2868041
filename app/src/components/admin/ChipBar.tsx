import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';

interface ChipBarProps {
  label: string;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipBar({ label, ref, children }: ChipBarProps) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
