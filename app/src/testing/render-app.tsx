import { join } from 'node:path';

// First, as it mocks the router's native parts.
import { getMockContext } from 'expo-router/testing-library';
import { fireEvent, render, type RenderResult, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { Profiler } from 'react';

import { PASSWORD } from './community';
import { looseText } from './loose-text';
import './phone';

const outsideText = new Set<string>();

afterEach(() => {
  const found = [...outsideText];
  outsideText.clear();
  if (found.length > 0) throw new Error(`Drawn outside any Text: ${JSON.stringify(found)}`);
});

/**
 * Launches the real routes. `overrides` replaces some, by their path under app/ without .tsx.
 * The router's own `renderRouter` turns fake timers on, which stalls real sockets.
 */
export function renderApp(location = '/', overrides = {}) {
  const context = getMockContext({ appDir: join(__dirname, '../app'), overrides });
  let app: RenderResult | undefined = undefined;
  const inspect = () => looseText(app?.toJSON() ?? null).forEach((text) => outsideText.add(text));
  app = render(
    <Profiler id="app" onRender={inspect}>
      <ExpoRoot context={context} location={location} />
    </Profiler>,
  );
  inspect();
  return Object.assign(app, {
    getPathname: () => store.getRouteInfo().pathname,
    getPathnameWithParams: () => store.getRouteInfo().pathnameWithParams,
  });
}

export async function submitSignInForm(username: string, password = PASSWORD) {
  fireEvent.changeText(await screen.findByLabelText('Username'), username);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}
