import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Dimensions, type View } from 'react-native';

import { useStore } from '../store';
import { countOnce, slotStore } from './slot';

/** A slot cannot hear the list that it ends being scrolled, so it looks where it is. */
const LOOK_EVERY_MS = 500;

const needsRoom = (): boolean => slotStore.get()?.status !== 'noAd';

function isHalfOnScreen(top: number, height: number): boolean {
  const middle = top + height / 2;
  return height > 0 && middle >= 0 && middle <= Dimensions.get('window').height;
}

/** A slot takes or gives up its room only as its screen opens, never under the member's thumb. */
export function useSlot() {
  const result = useStore(slotStore);
  const frame = useRef<View>(null);
  const [hasRoom, setHasRoom] = useState(needsRoom);
  useFocusEffect(useCallback(() => setHasRoom(needsRoom()), []));
  useFocusEffect(
    useCallback(() => {
      if (result?.status !== 'loaded') return;
      const timer = setInterval(() => {
        frame.current?.measureInWindow((_left, top, _width, height) => {
          if (!focusManager.isFocused() || !isHalfOnScreen(top, height)) return;
          clearInterval(timer);
          countOnce(result, 'view');
        });
      }, LOOK_EVERY_MS);
      return () => clearInterval(timer);
    }, [result]),
  );
  return { result, hasRoom, frame };
}
