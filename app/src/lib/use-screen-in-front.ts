import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

/** As `useIsFocused`, but a screen that is covered draws again only after the one that covers it. */
export function useScreenInFront(): boolean {
  const screen = useNavigation();
  const [inFront, setInFront] = useState(() => screen.isFocused());
  useEffect(() => {
    const leave = () => startTransition(() => setInFront(false));
    const stops = [
      screen.addListener('focus', () => setInFront(true)),
      screen.addListener('blur', leave),
    ];
    return () => stops.forEach((stop) => stop());
  }, [screen]);
  return inFront;
}
