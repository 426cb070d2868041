import { restoreSession } from '../session/lifecycle';
import { onSessionWipe } from '../session/wipe';
import { reconnectNow } from '../socket/connection';
import { defineBackgroundCheck, stopBackgroundChecks } from './background-task';
import { eraseCursor } from './cursor';
import { drainInbox } from './drain';
import { clearTray, prepareTray } from './tray';

export function setUpNotifications(): void {
  void prepareTray();
  defineBackgroundCheck(() => restoreSession().then(reconnectNow).then(drainInbox));
  [clearTray, eraseCursor, stopBackgroundChecks].forEach(onSessionWipe);
}
