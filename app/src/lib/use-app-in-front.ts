import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const useAppInFront = (): boolean =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
