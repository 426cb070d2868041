import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useEffect, useState, useSyncExternalStore } from 'react';

const layers: { isModal: boolean; setIsTop: (isTop: boolean) => void }[] = [];

function updateLayers(): void {
  const top = layers.filter(({ isModal }) => isModal).at(-1) ?? layers.at(-1);
  layers.forEach((layer) => layer.setIsTop(layer === top));
}

/** Unlike the router's own hook, this works outside a navigator too. */
function useIsInFront(): boolean {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [screen?.addListener('focus', onChange), screen?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}

/** True in the newest open modal, or else in the screen that is in front. */
export function useIsTopLayer(isModal: boolean): boolean {
  const [isTop, setIsTop] = useState(false);
  const isInFront = useIsInFront();
  useEffect(() => {
    if (!isInFront) return;
    const layer = { isModal, setIsTop };
    layers.push(layer);
    updateLayers();
    return () => {
      layers.splice(layers.indexOf(layer), 1);
      updateLayers();
    };
  }, [isInFront, isModal]);
  return isInFront && isTop;
}
