import './api/no-eval';
import './language/set-up';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { setUpCrashReports } from './crashes/reporting';
import { afterFirstContent } from './first-content';
import { restoreLanguage } from './language/current';
import { setUpPictures } from './markup/pictures';
import { setUpNotifications } from './notifications/set-up';
import { setUpRadio } from './radio/player';
import { onSessionWipe } from './session/wipe';
import { clearToasts } from './toast';
import { registerServiceWorker } from './web-app/service-worker';

setUpCrashReports();
void preventAutoHideAsync();
void restoreLanguage();
onSessionWipe(clearToasts);
setUpNotifications();
setUpPictures();
setUpRadio();
afterFirstContent(registerServiceWorker);
