import { StyleSheet, View } from 'react-native';

import { InChrome } from '@/theme/large-text';
import { space } from '@/theme/tokens';

import { Chip } from './Chip';
import type { LabelledAction } from './PillButton';

/** Lies over a list's edge, and points to what has arrived beyond it. */
export function FloatingChip({ edge, ...action }: LabelledAction & { edge: 'top' | 'bottom' }) {
  return (
    <View style={[styles.layer, { [edge]: space.xs }]}>
      <InChrome value>
        <Chip {...action} selected icon={edge === 'top' ? 'arrow-up' : 'arrow-down'} />
      </InChrome>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
