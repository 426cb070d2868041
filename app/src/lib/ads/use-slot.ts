import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useStore } from '../store';
import { countView, slotStore } from './slot';

function needsRoom(): boolean {
  const finding = slotStore.get();
  return !(finding?.verdict === 'inconclusive' && finding.noAd);
}

/** A slot takes or gives up its room only as its screen opens, never under the member's thumb. */
export function useSlot() {
  const finding = useStore(slotStore);
  const [hasRoom, setHasRoom] = useState(needsRoom);
  useFocusEffect(useCallback(() => setHasRoom(needsRoom()), []));
  useFocusEffect(
    useCallback(() => {
      if (hasRoom && finding?.verdict === 'loaded') countView(finding);
    }, [finding, hasRoom]),
  );
  return { finding, hasRoom };
}
