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

/** The router's own overriding drops file extensions, by which it knows +native-intent. */
function routesWith(overrides) {
  const files = getMockContext(join(__dirname, '../app'));
  function load(key: string) {
    const route = overrides[key.replace(/^\.\/|\.tsx?$/g, '')];
    return typeof route === 'function' ? { default: route } : (route ?? files(key));
  }
  return Object.assign(load, files);
}

/**
 * Launches the real routes. `overrides` replaces some, by their path under app/ without .tsx.
 * The router's own `renderRouter` turns fake timers on, which stalls real sockets.
 */
export function renderApp(location = '/', overrides = {}) {
  const context = routesWith(overrides);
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
