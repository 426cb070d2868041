// A background launch draws no route, so its set-up cannot wait for the root layout.
import '@/lib/start-up';
import 'expo-router/entry';

import { restoreSession } from '@/lib/session/lifecycle';

// The disk is read while the router starts.
void restoreSession();
