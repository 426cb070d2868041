import { type ReactNode, type RefObject, useEffect, useEffectEvent } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface ListCellProps {
  ref: RefObject<HTMLDivElement | null>;
  style: { top: number; width?: number };
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/**
 * A row of a vertical FlashList. All rows move whenever one above them is measured, so this is a
 * bare element, placed by a transform: the browser then neither lays it out nor paints it again.
 */
export function ListCell({ ref, style: { top, width }, onLayout, children }: ListCellProps) {
  // A view's own layout events come late, and may name an index that a shortened list has lost.
  const report = useEffectEvent(({ contentRect: { width, height } }: ResizeObserverEntry) =>
    onLayout({ nativeEvent: { layout: { width, height } } } as LayoutChangeEvent),
  );
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => report(entry!));
    observer.observe(ref.current!);
    return () => observer.disconnect();
  }, [ref]);
  return (
    <div
      ref={ref}
      style={{ position: 'absolute', top: 0, width, transform: `translateY(${top}px)` }}
    >
      {children}
    </div>
  );
}
