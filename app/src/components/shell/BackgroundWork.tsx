import { useEffect } from 'react';

import { useMeSync } from '@/lib/session/use-me-sync';
import { keepConnected } from '@/lib/socket/connection';

/** All that runs for as long as a member is signed in, whichever screen is open. */
export function BackgroundWork() {
  useMeSync();
  useEffect(keepConnected, []);
  return null;
}
