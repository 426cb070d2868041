import { chatBlocked, chatRestored } from '@rpg/contract/chat';
import { postModerated } from '@rpg/contract/forum';
import { moderationChanged } from '@rpg/contract/moderation';
import { useEffect, useRef } from 'react';

import { refreshModeration } from '../moderation/refresh';
import { useIsAdmin } from '../session/use-me';
import { useOnConnect, useServerEvent } from '../socket/hooks';

/** A bulk removal is a burst of events, which needs one refresh. */
const GATHER_MS = 250;

/** Keeps the reports and the members' records live. It does nothing for players. */
export function useAdminSync(): void {
  const isAdmin = useIsAdmin();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function refreshSoon(): void {
    if (!isAdmin) return;
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      void refreshModeration();
    }, GATHER_MS);
  }

  useOnConnect(refreshSoon);
  useServerEvent(moderationChanged, refreshSoon);
  useServerEvent(chatBlocked, refreshSoon);
  useServerEvent(chatRestored, refreshSoon);
  useServerEvent(postModerated, refreshSoon);
}
