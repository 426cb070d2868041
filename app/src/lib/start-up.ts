import './api/no-eval';
import './language/set-up';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { setUpCrashReports } from './crashes/reporting';
import { setUpPictures } from './markup/pictures';
import { setUpNotifications } from './notifications/set-up';
import { setUpRadio } from './radio/player';
import { onSessionWipe } from './session/wipe';
import { clearToasts } from './toast';

setUpCrashReports();
void preventAutoHideAsync();
onSessionWipe(clearToasts);
setUpNotifications();
setUpPictures();
setUpRadio();
