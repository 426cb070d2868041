import '@/lib/start-up';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { loadIconFont } from '@/components/ui/Glyph';
import { restoreAppearance } from '@/lib/community/use-appearance';
import { restoreSession } from '@/lib/session/lifecycle';
import { activeSession } from '@/lib/session/state';

import { requestContent } from './web-entry/first-request';
import { routes } from './web-entry/routes';

const App = () => <ExpoRoot context={routes} />;

loadIconFont();
// A browser's storage answers at once, so the first draw can already be the member's screen.
void Promise.allSettled([restoreSession(), restoreAppearance()]).then(() => {
  if (activeSession()) void requestContent(window.location);
  registerRootComponent(App);
});
