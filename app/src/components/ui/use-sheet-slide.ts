import { useEffect, useState } from 'react';
import {
  Animated,
  Easing,
  type GestureResponderEvent,
  Platform,
  type ViewProps,
} from 'react-native';

const SLIDE_DISTANCE = 320;
const CLOSING_DRAG = 64;

const settle = (offset: Animated.Value) =>
  Animated.timing(offset, {
    toValue: 0,
    duration: 220,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();

/** Slides a sheet in. The view that takes `grip` drags it down, and far enough closes it. */
export function useSheetSlide(onClose: () => void) {
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const [grippedAt, setGrippedAt] = useState(Infinity);
  const dragOf = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - grippedAt);

  useEffect(() => {
    settle(translateY);
    return () => translateY.stopAnimation();
  }, [translateY]);

  const grip: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => setGrippedAt(nativeEvent.pageY),
    onResponderMove: (event) => translateY.setValue(dragOf(event)),
    onResponderRelease: (event) => (dragOf(event) > CLOSING_DRAG ? onClose() : settle(translateY)),
    onResponderTerminate: () => settle(translateY),
  };
  return { translateY, grip };
}
