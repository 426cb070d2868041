import { t } from '@lingui/core/macro';
import { inboxChanged, readLatestNotifications } from '@rpg/contract/notifications';
import { meChanged } from '@rpg/contract/session';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshCalls } from '../query/refresh';
import { activeSession } from '../session/state';
import { onServerEvent } from '../socket/connection';
import { useOnConnect } from '../socket/hooks';
import { showNews } from '../toast';
import { type Arrival, drainInbox, isInBackground } from './drain';
import { openNotificationLink } from './open-notification';
import { pushGateway } from './push-gateway';
import { onTrayTap } from './tray';
import { LATEST_LINK } from './tray-plan';

const RETRY_MS = 30_000;
const RIGHTS_SPREAD_MS = 3000;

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

const ONLY_COUNTED = ['pm', 'mention', 'forumReply'];

/** Messages, mentions and replies are only counted in the drawer, unless they stand in a summary. */
function toastUnshown({ entry, inTray }: Arrival): Promise<boolean> | void {
  const { kind, title, body, link } = entry;
  if (inTray || (link !== LATEST_LINK && ONLY_COUNTED.includes(kind))) return;
  return showNews(t`${title}: ${body}`, () => openNotificationLink(link));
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
      // The inbox holds only what the member may read, and that can change with their rights.
      onServerEvent(meChanged, () => onInboxChanged({ spreadMs: RIGHTS_SPREAD_MS })),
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
