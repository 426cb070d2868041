import { i18n } from '@rpg/contract/i18n';

import { restoreLanguage } from '../language/current';
import { restoreSession } from '../session/lifecycle';
import { onSessionWipe } from '../session/wipe';
import { reconnectNow } from '../socket/connection';
import { defineBackgroundCheck, stopBackgroundChecks } from './background-task';
import { eraseCursor } from './cursor';
import { drainInbox } from './drain';
import { clearTray, prepareTray } from './tray';

export function setUpNotifications(): void {
  void prepareTray();
  // The system's settings show the channels' names.
  i18n.on('change', () => void prepareTray());
  defineBackgroundCheck(() =>
    restoreLanguage().then(restoreSession).then(reconnectNow).then(drainInbox),
  );
  [clearTray, eraseCursor, stopBackgroundChecks].forEach(onSessionWipe);
}
