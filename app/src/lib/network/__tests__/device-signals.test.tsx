import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { slotStore } from '@/lib/ads/slot';
import { connectionStore } from '@/lib/socket/connection';
import { setNetwork, signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

beforeEach(async () => {
  await (await testCommunity()).account('ann');
  await signInAs('ann');
});

afterEach(() => Object.assign(AppState, { currentState: 'active' }));

it('hangs up as the network goes, and dials as it returns or gives way to another', async () => {
  renderApp('/chat');
  await screen.findByText('Live');
  setNetwork(false);
  expect(connectionStore.get()).toBe('offline');
  setNetwork(true);
  await screen.findByText('Live');

  setNetwork(true);
  expect(connectionStore.get()).toBe('connected');
  setNetwork(true, 'cellular');
  expect(connectionStore.get()).toBe('connecting');
  await screen.findByText('Live');
});

it('asks for the network on its return, and dials if that changed in the background', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  renderApp('/chat');
  await screen.findByText('Live');
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  NetInfo.refresh.mockImplementationOnce(async () =>
    report({ type: 'wifi', isConnected: true, details: { ipAddress: '192.168.1.7' } }),
  );

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(connectionStore.get()).toBe('connecting');
  await screen.findByText('Live');
});

it('does not pass for being in front, or check for an ad blocker, after a launch in the background', async () => {
  Object.assign(AppState, { currentState: 'background' });
  renderApp('/chat');
  await screen.findByText('Live');
  await screen.findByText('No messages yet');
  expect(focusManager.isFocused()).toBe(false);
  expect(slotStore.get()).toBeNull();
});
