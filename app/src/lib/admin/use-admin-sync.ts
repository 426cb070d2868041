import { chatBlocked, chatRestored } from '@rpg/contract/chat';
import { postModerated } from '@rpg/contract/forum';
import { moderationChanged } from '@rpg/contract/moderation';
import { useEffect, useRef } from 'react';

import { refreshModeration } from '../moderation/refresh';
import { useCan } from '../session/use-me';
import { useOnConnect, useServerEvent } from '../socket/hooks';

/** A resolution is several events, which need one refresh. */
const GATHER_MS = 250;

/** Keeps the reports and the members' records live. It does nothing without `moderate`. */
export function useAdminSync(): void {
  const moderates = useCan('moderate');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function refreshSoon(): void {
    if (!moderates) return;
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
