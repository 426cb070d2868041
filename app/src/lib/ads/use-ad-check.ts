import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { networkIdentity } from '../network/identity';
import { cancelCheck, checkSlot, forgetSlot, reviewSlot } from './slot';

const REVIEW_INTERVAL_MS = 60_000;

/** Checks after sign-in, on return to the foreground and on a change of network. */
export function useAdCheck(): void {
  useEffect(() => {
    // In the background the system may cut connections, which would look like a blocker.
    const restart = () => (focusManager.isFocused() ? void checkSlot() : cancelCheck());
    const stopFocus = focusManager.subscribe(restart);
    const stopNetwork = networkIdentity.subscribe(restart);
    const timer = setInterval(() => focusManager.isFocused() && reviewSlot(), REVIEW_INTERVAL_MS);
    restart();
    return () => {
      stopFocus();
      stopNetwork();
      clearInterval(timer);
      forgetSlot();
    };
  }, []);
}
