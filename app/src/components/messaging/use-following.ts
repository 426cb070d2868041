import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const NEAR_END = 24;
/** After a jump the list corrects its offset as it measures rows, which looks like scrolling up. */
const SETTLING_MS = 1000;

/**
 * Holds a list at its end until the member scrolls up. Distance alone cannot tell that, as a rush
 * of messages also moves the end away. An `endless` list has more to load below its last row.
 */
export function useFollowing(scrollToEnd: () => void, endless: boolean) {
  const [away, setAway] = useState(endless);
  const seen = useRef({
    away: endless,
    offset: 0,
    height: 0,
    jumpedAt: 0,
    atEnd: true,
    steered: false,
  });

  function mark(isAway: boolean): void {
    seen.current.away = isAway;
    setAway(isAway);
  }

  function follow(): void {
    if (!seen.current.away) scrollToEnd();
  }

  function resume(): void {
    if (seen.current.away) seen.current.jumpedAt = Date.now();
    mark(false);
    scrollToEnd();
  }

  /** For a scroll that the app makes itself. */
  async function leave(scroll: () => Promise<void>): Promise<void> {
    Object.assign(seen.current, { jumpedAt: 0, steered: true });
    mark(true);
    await scroll();
    seen.current.steered = false;
    if (seen.current.atEnd && !endless) mark(false);
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const { height } = nativeEvent.contentSize;
    const scrolledUp = offset < seen.current.offset && Math.abs(height - seen.current.height) < 2;
    const atEnd = height - offset - nativeEvent.layoutMeasurement.height <= NEAR_END;
    Object.assign(seen.current, { offset, height, atEnd });
    if (seen.current.steered) return;
    if (endless) mark(true);
    else if (atEnd) mark(false);
    else if (Date.now() - seen.current.jumpedAt < SETTLING_MS) follow();
    else if (scrolledUp) mark(true);
  }

  function onContentSizeChange(_width: number, height: number): void {
    seen.current.height = height;
    follow();
  }

  return { away, follow, resume, leave, onScroll, onContentSizeChange };
}
