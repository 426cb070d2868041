import { useRef, useState } from 'react';
import { type GestureResponderEvent, useWindowDimensions, type ViewProps } from 'react-native';

import { FITTED, type Point, zoomed } from '@/lib/markup/zoom';

const MIDDLE = { x: 0, y: 0 };
const DOUBLE_TAP = { withinMs: 300, slip: 10, scale: 3 };

interface Grip {
  fingers: number;
  middle: Point;
  spread: number;
}

/** Pinch, drag and double tap, on the responder system, which phones and browsers share. */
export function useZoom(aspectRatio: number) {
  const screen = useWindowDimensions();
  const [zoom, setZoom] = useState(FITTED);
  const gesture = useRef({ grip: null as Grip | null, travel: 0, tappedAt: -Infinity });

  const change = (factor: number, from: Point, to = from) =>
    setZoom((now) => zoomed(now, { factor, from, to }, screen, aspectRatio));

  function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
    const [one = nativeEvent, other = one] = nativeEvent.touches;
    return {
      fingers: nativeEvent.touches.length,
      middle: {
        x: (one.pageX + other.pageX - screen.width) / 2,
        y: (one.pageY + other.pageY - screen.height) / 2,
      },
      spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) || 1,
    };
  }

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event) =>
      void Object.assign(gesture.current, { grip: gripOf(event), travel: 0 }),
    onResponderMove(event) {
      const { grip: last } = gesture.current;
      const grip = gripOf(event);
      gesture.current.grip = grip;
      if (last?.fingers !== grip.fingers) return;
      gesture.current.travel +=
        Math.hypot(grip.middle.x - last.middle.x, grip.middle.y - last.middle.y) +
        Math.abs(grip.spread - last.spread);
      change(grip.spread / last.spread, last.middle, grip.middle);
    },
    onResponderRelease() {
      const { grip, travel, tappedAt } = gesture.current;
      if (!grip || travel > DOUBLE_TAP.slip) return;
      const isSecond = Date.now() - tappedAt < DOUBLE_TAP.withinMs;
      gesture.current.tappedAt = isSecond ? -Infinity : Date.now();
      if (isSecond) change(zoom.scale > 1 ? 0 : DOUBLE_TAP.scale, grip.middle);
    },
  };

  return { zoom, handlers, zoomBy: (factor: number) => change(factor, MIDDLE) };
}
