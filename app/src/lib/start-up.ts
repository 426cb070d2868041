import './api/no-eval';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { setUpNotifications } from './notifications/set-up';
import { setUpRadio } from './radio/player';
import { onSessionWipe } from './session/wipe';
import { dismissToast } from './toast';

void preventAutoHideAsync();
onSessionWipe(dismissToast);
setUpNotifications();
setUpRadio();
