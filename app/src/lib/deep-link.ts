import { type Href, router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { activeSession, type Session } from './session/state';

/** What comes before the path: a web or Expo Go origin, or the app's own scheme. */
const ORIGIN = /^((https?|exps?):\/\/[^/]*(\/--)?|[\w+.-]+:)?\/*/;
const NO_DESTINATION = /^\/(sign-in|banned|expo-development-client)?\/?([?#]|$)/;

let waiting: string | null = null;

/** Keeps a link that the router would drop, since nobody is signed in. */
export function rememberLink(url: string): void {
  const path = url.replace(ORIGIN, '/');
  if (!activeSession() && !NO_DESTINATION.test(path)) waiting = path;
}

// A phone's links come through app/+native-intent.
if (Platform.OS === 'web') rememberLink(window.location.href);

export function useLinkAfterSignIn(status: Session['status']): void {
  const previous = useRef(status);
  useEffect(() => {
    if (status === 'signedIn') {
      // With a saved session, the router has opened the link itself.
      if (waiting && previous.current === 'signedOut') router.navigate(waiting as Href);
      waiting = null;
    }
    previous.current = status;
  }, [status]);
}
