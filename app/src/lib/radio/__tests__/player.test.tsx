import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { setNotificationCategoryAsync } from 'expo-notifications';

import { signOut } from '@/lib/session/lifecycle';
import { players } from '@/testing/audio-system';
import { resetSystem, system, tapNotification } from '@/testing/notification-system';
import { signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

const PLAYING = { playing: true, timeControlStatus: 'playing' };
const NOT_PLAYING = { playing: false, timeControlStatus: 'paused' };

async function playing() {
  const community = await testCommunity();
  const streamUrl = `${community.url}/api/no-stream`;
  await community.setSettings({ radio: { name: 'Harbour FM', streamUrl } });
  await community.account('ann');
  await signInAs('ann');
  renderApp('/radio');
  fireEvent.press(await screen.findByLabelText('Play radio'));
  const player = players.at(-1);
  const report = (status) => act(() => player.report(status));
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  expect(player.replace).toHaveBeenCalledWith({
    uri: expect.stringContaining(`${community.url}/api/radio/stream?ticket=`),
  });
  [1, 2].forEach((currentTime) => report({ ...PLAYING, currentTime }));
  await screen.findByText('Playing');
  return { player, report };
}

async function expectStopped(player) {
  await waitFor(() => expect(system.tray.has('radio')).toBe(false));
  expect(player.clearLockScreenControls).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalledTimes(1);
}

beforeEach(resetSystem);

describe('the radio on a phone', () => {
  it('acceptance check 9: posts an ongoing notification, whose Stop ends playback', async () => {
    const { player } = await playing();
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ shouldPlayInBackground: true }),
    );
    expect(player.setActiveForLockScreen.mock.lastCall[0]).toBe(true);
    await waitFor(() => expect(system.tray.has('radio')).toBe(true));
    const request = system.tray.get('radio');
    expect(request.content).toMatchObject({ title: 'Harbour FM', sticky: true });
    const [, [stop]] = jest
      .mocked(setNotificationCategoryAsync)
      .mock.calls.find(([category]) => category === request.content.categoryIdentifier);
    expect(stop).toMatchObject({ buttonTitle: 'Stop', options: { opensAppToForeground: false } });

    act(() => tapNotification(request, stop.identifier));
    await expectStopped(player);
    expect(screen.getByLabelText('Play radio')).toBeTruthy();
  });

  it("treats a pause from the system's controls as Stop, but not rebuffering", async () => {
    const { player, report } = await playing();
    report({ ...NOT_PLAYING, isLoaded: false, playbackState: 'buffering' });
    report({ playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });
    expect(player.release).not.toHaveBeenCalled();
    report(NOT_PLAYING);
    await expectStopped(player);
  });

  it("keeps the player alive through Android's events after an error", async () => {
    const { player, report } = await playing();
    const idle = { ...NOT_PLAYING, isLoaded: false, playbackState: 'idle' };
    [{ ...idle, error: 'Source error' }, idle].forEach(report);
    await screen.findByText('Reconnecting…');
    await waitFor(() => expect(player.replace).toHaveBeenCalledTimes(2));
    expect(player.release).not.toHaveBeenCalled();
  });

  it('plays without a notification when the permission is denied', async () => {
    system.permission = { granted: false, canAskAgain: false, status: 'denied' };
    await playing();
    expect(system.posted).toEqual([]);
  });

  it('stops at sign-out', async () => {
    const { player } = await playing();
    await act(signOut);
    await expectStopped(player);
  });
});
