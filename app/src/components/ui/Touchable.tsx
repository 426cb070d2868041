import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { PRESSED_OPACITY, TOUCH_SIZE } from '@/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** The ground of every control: a button, tall enough for a thumb, that shows a press. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
});
