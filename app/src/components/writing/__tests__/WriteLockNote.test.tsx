import { sendPrivateMessage } from '@rpg/contract/messages';
import { adBlockerActive } from '@rpg/contract/session';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { QueryClientProvider } from '@tanstack/react-query';

import { request } from '@/lib/api/client';
import { serverNow } from '@/lib/api/server-clock';
import { queryClient } from '@/lib/query/query-client';
import { updateMe } from '@/lib/session/lifecycle';
import { MeContext } from '@/lib/session/use-me';
import { useSession } from '@/lib/session/use-session';
import { answering, startImpostor } from '@/testing/impostor';
import { signInAs, testCommunity } from '@/testing/phone';

import { WriteLockNote } from '../WriteLockNote';

// With no socket open, only a refusal can bring the news.
function Note() {
  return (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <QueryClientProvider client={queryClient}>
        <MeContext value={useSession().me}>
          <WriteLockNote />
        </MeContext>
      </QueryClientProvider>
    </SafeAreaInsetsContext>
  );
}

const write = () =>
  request(sendPrivateMessage, { body: { to: 'boss', text: 'Hello', clientKey: 'key' } });
let boss;

beforeEach(async () => {
  const community = await testCommunity();
  boss = await community.admin('boss');
  await community.account('ann');
  await signInAs('ann');
  render(<Note />);
  expect(screen.queryByText(/./)).not.toBeOnTheScreen();
});

it('shows a mute and its reason once a write is refused', async () => {
  await boss.post('/admin/users/id-ann/mutes', { minutes: 60, reason: 'Spam', clientKey: 'key' });
  await expect(write()).rejects.toMatchObject({ refusal: { error: 'muted' } });
  await screen.findByText(/^You are muted until/);
  expect(screen.getByText('Spam')).toBeTruthy();
});

it('shortens a long reason, and shows it whole on request', () => {
  const reason = 'Advertising another server after three warnings. '.repeat(6).trim();
  act(() => updateMe({ mute: { until: new Date(serverNow() + 60_000).toISOString(), reason } }));
  expect(screen.getByText(/^Advertising.*…$/)).toBeTruthy();
  expect(screen.queryByText(reason)).not.toBeOnTheScreen();
  fireEvent.press(screen.getByText('Read the reason'));
  expect(screen.getByText(reason)).toBeTruthy();
});

it('lifts a mute by itself when its time is up', async () => {
  const until = new Date(serverNow() + 60_000).toISOString();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate', 'nextTick'] });
  act(() => updateMe({ mute: { until, reason: 'Spam' } }));
  expect(screen.getByText('Spam')).toBeTruthy();
  act(() => jest.advanceTimersByTime(61_000));
  jest.useRealTimers();
  expect(screen.queryByText('Spam')).not.toBeOnTheScreen();
});

it('shows the ad-block note once a write is refused', async () => {
  await startImpostor(
    answering(403, JSON.stringify({ error: 'adblock', message: adBlockerActive().message })),
  );
  await expect(write()).rejects.toMatchObject({ refusal: { error: 'adblock' } });
  await screen.findByText(adBlockerActive().message);
});
