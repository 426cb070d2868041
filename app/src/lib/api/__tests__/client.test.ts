import { getEventListeners } from 'node:events';

import { readCommunity } from '@rpg/contract/community';
import { sendPrivateMessage } from '@rpg/contract/messages';
import { readMe } from '@rpg/contract/session';
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as SecureStore from 'expo-secure-store';

import { activeSession, sessionStore, updateNotice } from '@/lib/session/state';
import { answering, startImpostor } from '@/testing/impostor';
import { closeApp, diskContents, signInAs, testCommunity } from '@/testing/phone';

import { request } from '../client';
import { serverNow } from '../server-clock';
import { CALL_TIMEOUT_MS } from '../transport';

jest.mock('expo-application', () => ({
  __esModule: true,
  applicationId: 'community.rpg.app',
  nativeApplicationVersion: '1.0.0',
}));

const DAY = 24 * 60 * 60_000;
let community;

beforeEach(async () => {
  community = await testCommunity();
  await community.account('ann');
});

afterEach(() => {
  global.__DEV__ = true;
});

it('tells a refusal from a proxy, a portal, silence and no server, and stays signed in', async () => {
  await signInAs('ann');
  const body = { to: 'nobody', text: 'Hello', clientKey: 'key' };
  await expect(request(sendPrivateMessage, { body })).rejects.toMatchObject({
    kind: 'refused',
    refusal: { error: 'not_found' },
  });

  for (const [status, text, kind] of [
    [502, '<h1>Bad gateway</h1>', 'server'],
    [500, '{"error":"unauthorized","message":"Not ours"}', 'server'],
    [200, '<h1>Hotel Wi-Fi</h1>', 'unreadable'],
    [401, '<h1>Proxy sign-in</h1>', 'unreadable'],
    [511, '', 'unreadable'],
  ]) {
    const impostor = await startImpostor(answering(status, text));
    await expect(request(readMe)).rejects.toMatchObject({ kind });
    impostor.close();
  }

  const silent = await startImpostor(() => {});
  const hurry = axios.interceptors.request.use((config) => ({
    ...config,
    timeout: config.timeout / 100,
  }));
  await expect(request(readMe)).rejects.toMatchObject({ kind: 'timeout' });
  axios.interceptors.request.eject(hurry);
  silent.close();

  await community.pause();
  await expect(request(readMe)).rejects.toMatchObject({ kind: 'offline' });
  expect(sessionStore.get().status).toBe('signedIn');
});

it('takes a network error at the end of the wait for a timeout, as Android reports one', async () => {
  await signInAs('ann');
  const realNow = Date.now;
  const now = jest.spyOn(Date, 'now');
  await startImpostor(({ socket }) => {
    now.mockImplementation(() => realNow() + CALL_TIMEOUT_MS);
    socket.destroy();
  });
  const call = request(readMe).finally(() => now.mockRestore());
  await expect(call).rejects.toMatchObject({ kind: 'timeout' });
});

it('serves a background launch, and does not take a locked keychain for a sign-out', async () => {
  await signInAs('ann');
  await closeApp();
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('The device is locked.'));

  await expect(request(readMe)).rejects.toMatchObject({ kind: 'dropped' });
  await expect(request(readMe)).resolves.toMatchObject({ username: 'ann' });
});

it('renews a token that has aged, and saves the new one', async () => {
  await community.clock.advance(-30 * DAY);
  await signInAs('ann');
  const old = activeSession().token;
  await community.clock.advance(30 * DAY);

  await request(readMe);
  await waitFor(async () => expect(await diskContents()).not.toContain(old));
  expect(await diskContents()).toContain(activeSession().token);

  await community.clock.advance(70 * DAY);
  await expect(request(readMe)).resolves.toMatchObject({ username: 'ann' });
});

it("goes by the server's clock when the phone's is a year fast", async () => {
  await signInAs('ann');
  await closeApp();
  const realNow = Date.now;
  const fast = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 365 * DAY);

  await expect(request(readMe)).resolves.toMatchObject({ username: 'ann' });
  const error = Math.abs(serverNow() - realNow());
  fast.mockRestore();
  expect(error).toBeLessThan(DAY);
});

it("reports a release build's own identity, so that another build's token is refused", async () => {
  global.__DEV__ = false;
  await expect(request(readCommunity)).resolves.toMatchObject({ name: 'Test Community' });

  jest.requireMock('expo-application').nativeApplicationVersion = '0.9.0';
  await expect(request(readCommunity)).rejects.toMatchObject({
    refusal: { error: 'update_required' },
  });
  expect(updateNotice.get()).toMatch(/no longer accepted/);
});

it('leaves no listener on the session once its calls have been answered or have failed', async () => {
  await signInAs('ann');
  const listeners = () => getEventListeners(activeSession().lifetime.signal, 'abort');
  const twentyCalls = () => Promise.allSettled(Array.from({ length: 20 }, () => request(readMe)));
  await twentyCalls();
  await community.pause();
  await twentyCalls();
  expect(listeners()).toEqual([]);
});
