import { useEffect, useEffectEvent, useState } from 'react';

const HIGHLIGHT_MS = 2500;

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
