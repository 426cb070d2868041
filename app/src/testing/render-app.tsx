import { join } from 'node:path';

// First, as it mocks the router's native parts.
import { getMockContext } from 'expo-router/testing-library';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';

import { PASSWORD } from './community';
import './phone';

/**
 * Launches the real routes. `overrides` replaces some, by their path under app/ without .tsx.
 * The router's own `renderRouter` turns fake timers on, which stalls real sockets.
 */
export function renderApp(location = '/', overrides = {}) {
  const context = getMockContext({ appDir: join(__dirname, '../app'), overrides });
  return Object.assign(render(<ExpoRoot context={context} location={location} />), {
    getPathname: () => store.getRouteInfo().pathname,
    getPathnameWithParams: () => store.getRouteInfo().pathnameWithParams,
  });
}

export async function submitSignInForm(username: string, password = PASSWORD) {
  fireEvent.changeText(await screen.findByLabelText('Username'), username);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}
