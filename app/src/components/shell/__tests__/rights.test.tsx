import { listAudit } from '@rpg/contract/audit';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { callKey } from '@/lib/query/options';
import { queryClient } from '@/lib/query/query-client';
import { connectionStore } from '@/lib/socket/connection';
import { signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

const ENTRIES = [
  'Reports',
  'Feedback',
  'Send a push',
  'Bans from the app',
  'Gains and losses',
  'Audit log',
  'Find a member',
  'Links',
];

async function openAs(permissions, url) {
  const community = await testCommunity();
  await community.staff('moe', permissions);
  await community.account('ann');
  await signInAs('moe');
  renderApp(url);
  await waitFor(() => expect(connectionStore.get()).toBe('connected'));
  return community;
}

it.each([
  [
    ['members', 'push'],
    ['Send a push', 'Find a member'],
  ],
  [
    ['moderate', 'bans'],
    ['Reports', 'Bans from the app'],
  ],
  [
    ['support', 'characters'],
    ['Feedback', 'Gains and losses'],
  ],
])('shows a holder of %j only their part of the panel', async (permissions, expected) => {
  await openAs(permissions, '/admin');
  await screen.findByText('Players in the last 24 hours');
  expect(ENTRIES.filter((entry) => screen.queryByText(new RegExp(`^${entry}`)))).toEqual(expected);
});

it('closes an open screen and drops its data when its permission is lost', async () => {
  const community = await openAs(['audit', 'push'], '/panel/audit');
  const held = () =>
    queryClient.getQueriesData({ queryKey: callKey(listAudit) }).filter(([, data]) => data);
  await waitFor(() => expect(held()).toHaveLength(1));

  await community.staff('moe', ['push']);
  await screen.findByText('This part needs another permission');
  expect(held()).toEqual([]);

  await community.staff('moe', ['audit']);
  await screen.findByText('Audit log');
});

it('bans from a member’s page, and lifts the ban', async () => {
  await openAs(['members', 'bans'], '/panel/member/id-ann');
  fireEvent.press(await screen.findByRole('button', { name: /Ban from the app/ }));
  fireEvent.press(await screen.findByText('For good'));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Selling accounts');
  fireEvent.press(screen.getByRole('button', { name: 'Ban for good' }));
  await screen.findByText('Banned for good');

  fireEvent.press(screen.getByRole('button', { name: 'Lift' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Lift the ban' }));
  await screen.findByText('Was banned for good');
  await screen.findByText('Not banned');
});
