import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { Panel } from './Panel';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface CardRowProps extends RowContentProps {
  onPress?: () => void;
  /** Without a card of its own, for `<Panel rows>`. */
  plain?: boolean;
}

export function CardRow({ onPress, plain, ...words }: CardRowProps) {
  const content = <RowContent {...words} />;
  if (!plain) {
    return <Panel onPress={onPress}>{content}</Panel>;
  }
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.plain}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.plain}>{content}</View>
  );
}

const styles = StyleSheet.create({
  plain: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
