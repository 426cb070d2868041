import { type ComponentProps, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList row that reports its size only as the row it is now. The web delivers layout events
 * late, and FlashList throws when one names an index that a shortened list no longer has.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
