import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { followOtherTab, restoreOrAskToSignIn, restoreSession } from '../session/lifecycle';
import { retryRevocations } from '../session/revocation';
import { watchSavedSession } from '../session/saved';
import { reconnectNow } from '../socket/connection';
import { watchNetwork } from './watch-network';

function catchUp(): void {
  reconnectNow();
  void retryRevocations();
}

/** Restores the session, and feeds the network, app focus and other tabs to what depends on them. */
export function useDeviceSignals(): void {
  useEffect(() => {
    // iOS draws the app for a background task too, and no change of state follows.
    const inFront = AppState.currentState !== 'background';
    focusManager.setFocused(inFront);
    void (inFront ? restoreOrAskToSignIn() : restoreSession());
    void retryRevocations();
    const stopTabs = watchSavedSession(() => void followOtherTab());
    const stopNetwork = watchNetwork((online, serverInReach) => {
      onlineManager.setOnline(online);
      if (serverInReach) catchUp();
    });
    const focus = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state !== 'active') return;
      // A launch in the background may have found the keychain locked.
      void restoreOrAskToSignIn();
      catchUp();
    });
    return () => {
      stopTabs();
      stopNetwork();
      focus.remove();
    };
  }, []);
}
