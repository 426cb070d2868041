import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { CountPill, countedLabel } from '@/components/ui/CountPill';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/theme/tokens';

/** Floats over a transcript's corner while its end is out of sight. */
export function LatestButton({ count, onPress }: { count?: number; onPress: () => void }) {
  return (
    <View style={styles.corner}>
      <View aria-hidden>
        <CountPill count={count} />
      </View>
      <IconButton
        icon="chevron-down"
        label={countedLabel(t`Go to the newest message`, count)}
        variant="filled"
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: space.lg,
    bottom: space.md,
    alignItems: 'center',
    gap: space.xs,
  },
});
