import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import { resetSystem, system } from '@/testing/notification-system';
import { signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

async function openSettings() {
  const community = await testCommunity();
  const ann = await community.member('ann');
  await signInAs('ann');
  renderApp('/notifications');
  await screen.findByLabelText('Live stream');
  return { community, ann };
}

beforeEach(resetSystem);

it('explains before it asks, and links to the system settings after a denial', async () => {
  // This is how Android 13 reports a permission that it has never asked for.
  system.permission = { granted: false, canAskAgain: true, status: 'denied' };
  system.answer = { granted: false, canAskAgain: false, status: 'denied' };
  const openSystemSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openSettings();
  const allow = await screen.findByRole('button', { name: 'Allow notifications' });
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(allow);
  fireEvent.press(await screen.findByText('Open system settings'));
  expect(openSystemSettings).toHaveBeenCalled();
});

it('saves quick taps on two switches', async () => {
  const { ann } = await openSettings();
  fireEvent(screen.getByLabelText('Live stream'), 'valueChange', false);
  fireEvent(screen.getByLabelText('Push messages'), 'valueChange', false);
  await waitFor(async () => {
    const { body } = await ann.get('/me/notification-prefs');
    expect(body).toMatchObject({ live: false, push: false, pm: true });
  });
  expect(screen.getByLabelText('Live stream').props.value).toBe(false);
});

it('moves a switch back and offers a retry when the change is not saved', async () => {
  const { community } = await openSettings();
  await community.pause();
  fireEvent(screen.getByLabelText('Live stream'), 'valueChange', false);
  await screen.findByText('Retry');
  await waitFor(() => expect(screen.getByLabelText('Live stream').props.value).toBe(true));
});
