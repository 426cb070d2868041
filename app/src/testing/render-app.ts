import { join } from 'node:path';

import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { PASSWORD } from './community';
import './phone';

/** Launches the real routes. `overrides` replaces some, by their path under app/ without .tsx. */
export function renderApp(initialUrl = '/', overrides = {}) {
  const app = renderRouter({ appDir: join(__dirname, '../app'), overrides }, { initialUrl });
  // The router's helper turns fake timers on, which would stall real sockets.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  return app;
}

export async function submitSignInForm(username: string, password = PASSWORD) {
  fireEvent.changeText(await screen.findByLabelText('Username'), username);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}
