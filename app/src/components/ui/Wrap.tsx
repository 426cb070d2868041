import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

/** A row of chips or badges that flows on to further lines. */
export function Wrap({ children, label }: { children: ReactNode; label?: string }) {
  return (
    <View role={label ? 'group' : undefined} aria-label={label} style={styles.wrap}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
