import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

/** Stands beside a bubble. While not `shown`, it appears when the keyboard reaches it. */
export function MenuButton({ shown, onPress }: { shown: boolean; onPress: () => void }) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={!shown && !focused && styles.unseen}
    >
      <IconButton icon="ellipsis-vertical" label={t`Options for this message`} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0 } });
