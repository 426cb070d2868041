import { t } from '@lingui/core/macro';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/theme/themed-styles';

import { Panel } from './Panel';

export function LoadingState({ compact }: { compact?: boolean }) {
  const { accent } = usePalette();
  return (
    <Panel style={compact ? styles.compact : styles.roomy}>
      <ActivityIndicator
        accessibilityLabel={t`Loading`}
        color={accent}
        size={compact ? 'small' : 'large'}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: 88, justifyContent: 'center' },
  roomy: { minHeight: 180, justifyContent: 'center' },
});
