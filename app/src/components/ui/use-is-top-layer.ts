import { useEffect, useState } from 'react';

const layers: ((isTop: boolean) => void)[] = [];

const tellLayers = () => layers.forEach((tell, index) => tell(index === layers.length - 1));

/** True in the most recently mounted of the components that use it. */
export function useIsTopLayer(): boolean {
  const [isTop, setIsTop] = useState(false);
  useEffect(() => {
    layers.push(setIsTop);
    tellLayers();
    return () => {
      layers.splice(layers.indexOf(setIsTop), 1);
      tellLayers();
    };
  }, []);
  return isTop;
}
