import { meChanged } from '@rpg/contract/session';
import { useEffect } from 'react';

import { refreshMe, renewIfDue } from '../api/client';
import { useOnConnect, useServerEvent } from '../socket/hooks';
import { updateMe } from './lifecycle';

const RENEWAL_CHECK_MS = 60_000;

/** Keeps the member and their token fresh, also while nothing else asks the server. */
export function useMeSync(): void {
  useServerEvent(meChanged, (me) => {
    updateMe(me);
    renewIfDue();
  });
  useOnConnect(refreshMe);
  useEffect(() => {
    void refreshMe();
    const timer = setInterval(renewIfDue, RENEWAL_CHECK_MS);
    return () => clearInterval(timer);
  }, []);
}
