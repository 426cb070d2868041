import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { closeApp, diskContents, signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

const HOUR = 3_600_000;
const ADA = { id: 'c1', userId: 'id-ann', name: 'Ada Vale', money: 3_000_000_000, level: 4 };
const BO = { id: 'c2', userId: 'id-ann', name: 'Bo Reed', money: -500, level: 9 };

async function signedIn(username = 'ann', fields = {}) {
  const community = await testCommunity({ settings: { currency: '{amount} zł' } });
  await community.account(username, fields);
  await signInAs(username);
  const report = (hoursAgo, characters, removed = []) =>
    community.ingest.put('/characters', {
      asOf: new Date(Date.now() - hoursAgo * HOUR).toISOString(),
      characters,
      removed,
    });
  return { community, report };
}

const names = () => screen.getAllByText(/^(Ada Vale|Bo Reed)$/).map(({ props }) => props.children);

describe('the characters screens', () => {
  it('show money of 3,000,000,000 and of −500 exactly, total it and sort', async () => {
    const { report } = await signedIn();
    await report(1, [ADA, BO]);
    renderApp('/characters');
    await screen.findByText('3,000,000,000 zł');
    screen.getByText('−500 zł');
    screen.getByText('2,999,999,500 zł');
    expect(names()).toEqual(['Ada Vale', 'Bo Reed']);
    expect(screen.queryByRole('tab', { name: 'Play time' })).not.toBeOnTheScreen();
    fireEvent.press(screen.getByRole('tab', { name: 'Level' }));
    expect(names()).toEqual(['Bo Reed', 'Ada Vale']);
  });

  it('show an error, not "No characters yet.", when the request fails with nothing cached', async () => {
    const { community } = await signedIn();
    await community.pause();
    renderApp('/characters');
    const retry = await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText('No characters yet.')).not.toBeOnTheScreen();
    await community.restart();
    fireEvent.press(retry);
    await screen.findByText('No characters yet.');
  });

  it('read offline after a relaunch, even a page that was never opened', async () => {
    const { community, report } = await signedIn();
    await report(30, [{ ...ADA, level: 3 }]);
    await report(1, [{ ...ADA, details: { Job: '<b>Pilot</b>', Phone: 5551234 } }]);
    renderApp('/characters');
    await waitFor(async () => expect(await diskContents()).toContain('/characters/:id/summary'));
    await closeApp();
    await community.pause();

    renderApp('/characters');
    fireEvent.press(await screen.findByText('Ada Vale'));
    await screen.findByText('Reached level 4');
    screen.getByText('<b>Pilot</b>');
    screen.getByText('5551234');
  });

  it('say so when the open character leaves the account', async () => {
    const { report } = await signedIn();
    await report(1, [ADA]);
    renderApp('/character/c1');
    await screen.findByRole('heading', { name: 'Ada Vale' });
    await report(0, [], ['c1']);
    await screen.findByText('This character is not on your account');
  });

  it("lead an admin from a loss to the character's transfer, and keep it off the disk", async () => {
    const { report } = await signedIn('root', { role: 'admin' });
    await report(30, [ADA, { ...BO, userId: 'id-root' }]);
    await report(1, [{ ...ADA, money: 1, userId: 'id-cy' }]);
    renderApp('/panel/movers');
    await screen.findByText('No gains in the last 24 hours');
    fireEvent.press(screen.getByRole('tab', { name: 'Losses' }));
    fireEvent.press(screen.getByText('Ada Vale'));
    await screen.findByText('Moved from id-ann to id-cy');

    // Once a later read is on disk, the admin view would be there too.
    act(() => router.navigate('/characters'));
    await waitFor(async () => expect(await diskContents()).toContain('Bo Reed'));
    expect(await diskContents()).not.toContain('Ada Vale');
  });
});

it('User data shows the account as the website has it', async () => {
  await signedIn();
  renderApp('/account');
  await screen.findByText('Not banned');
  screen.getByText('Jan 15, 2024');
  screen.getByText('Last login');
});
