import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';

import { signOut } from '@/lib/session/lifecycle';
import { activeSession } from '@/lib/session/state';
import { banCheckDelay } from '@/lib/session/use-follow-ban';
import { closeApp, diskContents, signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

let community;
let token;

const statusOfOldSession = async () =>
  (await community.guest.send('GET', '/me', undefined, { authorization: `Bearer ${token}` }))
    .status;

async function ban(fields) {
  await community.account('ann', { banned: true, ...fields });
  await screen.findByText('Your account is banned');
}

beforeEach(async () => {
  community = await testCommunity();
  await community.account('ann');
  await signInAs('ann');
  ({ token } = activeSession());
  renderApp('/account');
  await screen.findByText('Not banned');
});

it('revokes the session of a member who signs out from Banned', async () => {
  await ban({ banReason: 'Cheating' });
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByLabelText('Username');
  await community.account('ann', { banned: false });
  await waitFor(async () => expect(await statusOfOldSession()).toBe(401));
});

it('revokes at the next launch a session that was left without a server', async () => {
  await community.pause();
  await act(signOut);
  await closeApp();
  expect(await diskContents()).not.toContain(token.split('.')[2]);

  await community.restart();
  expect(await statusOfOldSession()).toBe(200);
  renderApp('/');
  await waitFor(async () => expect(await statusOfOldSession()).toBe(401));
  await waitFor(async () => expect(await diskContents()).not.toContain('rpg.revoke'));
});

it('follows a changed ban on return, and a lifted one on launch', async () => {
  await ban({ banReason: 'Cheating' });
  await community.account('ann', { banReason: 'Appeal at https://example.com/appeal' });
  await waitFor(() => {
    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    expect(screen.getByRole('link', { name: 'https://example.com/appeal' })).toBeTruthy();
  });

  await closeApp();
  await community.account('ann', { banned: false });
  renderApp('/');
  await screen.findByLabelText('Username');
  expect(await diskContents()).not.toContain('example.com/appeal');
});

it('leads to sign-in at the end date, without a touch', async () => {
  await community.clock.freeze();
  const now = await community.clock.now();
  await ban({ banUntil: new Date(now + 500).toISOString() });
  await community.clock.advance(1000);
  await screen.findByLabelText('Username', {}, { timeout: 20_000 });
});

it('asks just after the end date, and at least once a minute', () => {
  const at = (ms) => new Date(ms).toISOString();
  expect([null, at(3_600_000), at(10_000), at(-5000)].map((end) => banCheckDelay(end, 0))).toEqual([
    60_000, 60_000, 12_000, 2000,
  ]);
});
