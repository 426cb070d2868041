import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps, View } from 'react-native';

/** How much of a post's foot may still be out of sight when it counts as seen. */
const FOOT = 32;

/**
 * Holds a target row at the top while the page settles, until the member moves, and knows the
 * last row whose end has been reached. A browser reports a row's size but not its moves, so
 * places are summed from heights: the rows must have no gaps. `waiting` counts the rows not drawn yet.
 */
export function usePostScroll(
  rowIds: string[],
  targetId: string | undefined,
  visit: string,
  waiting: number,
) {
  const scroller = useRef<ScrollView>(null);
  const [seenId, setSeenId] = useState<string>();
  const state = useRef({
    heights: new Map<string, number>(),
    rows: new Map<string, View | null>(),
    holding: true,
    offset: 0,
    viewport: 0,
    content: 0,
  });

  /** NaN until every row above has been measured. */
  const topOf = (index: number) =>
    rowIds.slice(0, index).reduce((top, id) => top + (state.current.heights.get(id) ?? NaN), 0);

  const heldOffset = () => topOf(Math.max(0, rowIds.indexOf(targetId ?? '')));

  function look(): void {
    const { offset, viewport } = state.current;
    const reached = rowIds.filter((_, index) => topOf(index + 1) - FOOT <= offset + viewport);
    setSeenId(reached.at(-1));
  }

  function settle(): void {
    const y = heldOffset();
    // In a browser even a scroll that goes nowhere lays the page out.
    const isThere = y === 0 && state.current.offset === 0;
    if (state.current.holding && !Number.isNaN(y) && !isThere)
      scroller.current?.scrollTo({ y, animated: false });
    look();
  }

  const release = () => void (state.current.holding = false);

  // Layout events come after the frame, which would first show another post in the target's place.
  const settleAtOnce = useEffectEvent(() => {
    const { rows, heights } = state.current;
    for (const id of rowIds.slice(0, Math.max(0, rowIds.indexOf(targetId ?? '')))) {
      const row = rows.get(id);
      if (row?.offsetWidth) heights.set(id, row.offsetHeight);
    }
    settle();
  });
  useLayoutEffect(() => void (state.current.holding = true), [visit, targetId]);
  useLayoutEffect(() => settleAtOnce(), [visit, targetId, waiting]);

  const measureRow = (id: string, { nativeEvent: { layout } }: LayoutChangeEvent) => {
    // On the web a screen behind another is laid out with no size.
    if (layout.width === 0) return;
    state.current.heights.set(id, layout.height);
    settle();
  };

  const rowProps = (id: string) => ({
    ref: (row: View | null) => void state.current.rows.set(id, row),
    onLayout: (event: LayoutChangeEvent) => measureRow(id, event),
  });

  const scrolling: ScrollViewProps = {
    // A browser does this by itself.
    maintainVisibleContentPosition: { minIndexForVisible: 0 },
    onTouchStart: release,
    onPointerDown: release,
    onContentSizeChange(_width, height) {
      state.current.content = height;
      settle();
    },
    onLayout({ nativeEvent: { layout } }) {
      if (layout.width === 0) return;
      state.current.viewport = layout.height;
      settle();
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const { offset, content } = state.current;
      const end = contentSize.height - layoutMeasurement.height;
      const strayed = Math.abs(contentOffset.y - Math.min(heldOffset(), end)) > 2;
      // A wheel, a key or a screen reader. A page that changes its height also moves the offset.
      if (strayed && contentOffset.y !== offset && Math.abs(contentSize.height - content) < 2)
        release();
      state.current.offset = contentOffset.y;
      look();
    },
  };

  return { scroller, scrolling, rowProps, release, seenId };
}
