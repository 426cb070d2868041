import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { closeToast, type Toast, useIsToastWaiting } from '@/lib/toast';

const SHOWN_MS = 4000;
const LONGEST_MS = 10_000;
const READING_MS_PER_CHARACTER = 60;
const SHORTEST_MS = 1500;

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A toast that others wait for stays only as long as it takes to read. */
function timeOnScreen({ message, retry, undo, news }: Toast, othersWait: boolean): number {
  const usual = othersWait && !news && !retry ? SHORTEST_MS : SHOWN_MS;
  const least = (retry || undo) && !othersWait ? LONGEST_MS : usual;
  return Math.min(Math.max(message.length * READING_MS_PER_CHARACTER, least), LONGEST_MS);
}

/** Closes the toast when it has had its time, which runs only while the app can be seen. */
export function useToastTimer(toast: Toast): void {
  const isHidden = useSyncExternalStore(onAppState, () => AppState.currentState === 'background');
  const shownMs = timeOnScreen(toast, useIsToastWaiting());
  useEffect(() => {
    if (isHidden) return;
    const timer = setTimeout(() => closeToast(toast.id), shownMs);
    return () => clearTimeout(timer);
  }, [toast.id, shownMs, isHidden]);
}
