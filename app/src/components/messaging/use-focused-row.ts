import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';

const HIGHLIGHT_MS = 2500;

/** FlashList does not hold its place while it scrolls, so rows that load meanwhile call for another go. */
export async function scrollToRow<Row extends { key: string }>(
  list: RefObject<FlashListRef<Row> | null>,
  key: string | undefined,
): Promise<void> {
  const indexNow = () => list.current?.props.data?.findIndex((row) => row.key === key) ?? -1;
  let index;
  do {
    index = indexNow();
    await list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  } while (index !== indexNow());
}

/** Shows a message once the list can reach it, and answers its id for as long as it stands out. */
export function useFocusedRow(
  reachableId: string | undefined,
  show: () => void,
  onDone: (() => void) | undefined,
): string | undefined {
  const [fadedId, setFadedId] = useState<string>();
  if (fadedId && fadedId !== reachableId) setFadedId(undefined);
  const begin = useEffectEvent(show);
  const end = useEffectEvent(() => {
    setFadedId(reachableId);
    onDone?.();
  });
  useEffect(() => {
    if (!reachableId) return;
    begin();
    const timer = setTimeout(() => end(), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [reachableId]);
  return fadedId ? undefined : reachableId;
}

/** A new FlashList scrolls to its first row for a moment after it has loaded, and would undo a jump. */
export function useSettled(afterMs: number) {
  const [stage, setStage] = useState<'loading' | 'loaded' | 'settled'>('loading');
  useEffect(() => {
    if (stage !== 'loaded') return;
    const timer = setTimeout(() => setStage('settled'), afterMs);
    return () => clearTimeout(timer);
  }, [stage, afterMs]);
  // Not `onLoad`, which comes after a frame that would show only the newest row.
  const onCommitLayoutEffect = stage === 'loading' ? () => setStage('loaded') : undefined;
  return { settled: stage === 'settled', onCommitLayoutEffect };
}
