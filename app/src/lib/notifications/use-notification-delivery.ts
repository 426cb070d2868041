import { inboxChanged, readLatestNotifications } from '@rpg/contract/notifications';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshCalls } from '../query/refresh';
import { activeSession } from '../session/state';
import { onServerEvent } from '../socket/connection';
import { useOnConnect } from '../socket/hooks';
import { showToast } from '../toast';
import { type Arrival, drainInbox, isInBackground } from './drain';
import { openNotificationLink } from './open-notification';
import { pushGateway } from './push-gateway';
import { onTrayTap } from './tray';

const RETRY_MS = 30_000;

let timer: ReturnType<typeof setTimeout> | undefined;

function checkAfter(delayMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(check, delayMs);
}

function check(): void {
  clearTimeout(timer);
  void refreshCalls(readLatestNotifications);
  drainInbox().catch(() => activeSession() && checkAfter(RETRY_MS));
}

// Android stops timers in the background, so there a wait might never end.
const onInboxChanged = ({ spreadMs }: { spreadMs: number }): void =>
  spreadMs === 0 || isInBackground() ? check() : checkAfter(Math.random() * spreadMs);

/** Messages and replies show in their own lists, but a push would otherwise pass unseen. */
function toastUnshown({ entry, inTray }: Arrival): void {
  if (inTray || entry.kind === 'pm' || entry.kind === 'forumReply') return;
  showToast(`${entry.title}: ${entry.body}`);
}

export function useNotificationDelivery(): void {
  useOnConnect(check);
  useEffect(() => {
    const token = activeSession()?.token;
    // Offline this fails, and the next read of the inbox registers.
    if (token) pushGateway.register(token).then(check, () => undefined);
    const resumes = AppState.addEventListener('change', (state) => state === 'active' && check());
    const stops = [
      onServerEvent(inboxChanged, onInboxChanged),
      pushGateway.onReceive(toastUnshown),
      onTrayTap(openNotificationLink),
    ];
    return () => {
      clearTimeout(timer);
      resumes.remove();
      stops.forEach((stop) => stop());
    };
  }, []);
}
