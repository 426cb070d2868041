import { once } from 'node:events';

import { listConversations } from '@rpg/contract/messages';
import { listPushes } from '@rpg/contract/pushes';
import { readMe } from '@rpg/contract/session';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Text, TextInput } from 'react-native';

import { request } from '@/lib/api/client';
import { useDraft } from '@/lib/drafts/use-draft';
import { callQuery } from '@/lib/query/options';
import { queryClient } from '@/lib/query/query-client';
import { signOut } from '@/lib/session/lifecycle';
import { activeSession } from '@/lib/session/state';
import { useMe } from '@/lib/session/use-me';
import { onSessionWipe } from '@/lib/session/wipe';
import { connectionStore } from '@/lib/socket/connection';
import { answering, startImpostor } from '@/testing/impostor';
import { closeApp, diskContents, setNetwork, signInAs, testCommunity } from '@/testing/phone';
import { renderApp, submitSignInForm } from '@/testing/render-app';

/** In place of Home: a member, a persisted query and a draft. */
function Desk() {
  const inbox = useQuery(callQuery(listConversations, {}, { persist: true }));
  const draft = useDraft('note', { text: '' });
  return (
    <>
      <Text>Desk of {useMe().username}</Text>
      <Text>{inbox.data?.items[0]?.lastText}</Text>
      {inbox.isError && <Text>Refresh failed</Text>}
      <TextInput
        aria-label="Note"
        value={draft.values.text}
        onChangeText={(text) => draft.edit({ text })}
      />
    </>
  );
}

const launch = (url = '/') => renderApp(url, { '(member)/(drawer)/index': Desk });
const connected = () => waitFor(() => expect(connectionStore.get()).toBe('connected'));
const TRACES = /Secret letter|Unsent note|id-ann/;
let community;

beforeEach(async () => {
  community = await testCommunity();
  await community.account('ann', { role: 'admin' });
  const bob = await community.member('bob');
  await community.account('cat');
  await bob.post('/messages', { to: 'ann', text: 'Secret letter', clientKey: 'key' });
  await signInAs('ann');
  launch();
  await screen.findByText('Secret letter');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Unsent note');
  await waitFor(async () => expect(await diskContents()).toContain('Secret letter'));
  await connected();
});

it('stays signed in and reads the cache when a launch meets a 502, and then no network', async () => {
  await closeApp();
  const proxy = await startImpostor(answering(502, 'Bad gateway'));
  launch();
  await screen.findByText('Refresh failed');
  expect(screen.getByText('Secret letter')).toBeTruthy();

  await closeApp();
  proxy.close();
  await community.pause();
  launch();
  setNetwork(false);
  await screen.findByText('Refresh failed');
  expect(screen.getByText('Secret letter')).toBeTruthy();
  expect(screen.getByDisplayValue('Unsent note')).toBeTruthy();
});

it('draws the cache before the server has answered anything', async () => {
  await closeApp();
  await startImpostor(() => {});
  launch();
  await screen.findByText('Desk of ann');
  expect(screen.getByText('Secret letter')).toBeTruthy();
});

it('shows Banned when a ban reaches an idle socket, wipes all, and keeps the reason until sign-out', async () => {
  const wiper = jest.fn();
  const unregister = onSessionWipe(wiper);
  await community.account('ann', { banned: true, banReason: 'Cheating' });
  await screen.findByText('Cheating');
  unregister();
  expect(wiper).toHaveBeenCalledTimes(1);
  expect(connectionStore.get()).not.toBe('connected');

  await closeApp();
  expect(await diskContents()).not.toMatch(TRACES);
  expect(SecureStore.keychain.size).toBe(0);
  launch('/chat');
  await screen.findByText('Cheating');
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByLabelText('Username');
  await waitFor(async () => expect(await diskContents()).not.toContain('Cheating'));
});

it('leaves nothing of an admin who signs out offline with a request in flight', async () => {
  const { token, me } = activeSession();
  const blackHole = await startImpostor(() => {});
  const arrived = once(blackHole.server, 'request');
  const inFlight = request(readMe).catch((failure) => failure.kind);
  const [, response] = await arrived;
  await act(signOut);
  response.end(JSON.stringify(me));
  expect(await inFlight).toBe('dropped');
  expect(await diskContents()).not.toContain(token);

  blackHole.close();
  await submitSignInForm('cat');
  await screen.findByText('Desk of cat');
  await waitFor(async () => expect(await diskContents()).toContain('/conversations'));
  await closeApp();
  launch();
  await screen.findByText('Desk of cat');
  expect(screen.queryByText('Secret letter')).not.toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Unsent note')).not.toBeOnTheScreen();
  expect(await diskContents()).not.toMatch(TRACES);

  const asAnn = () =>
    community.guest.send('GET', '/me', undefined, { authorization: `Bearer ${token}` });
  await waitFor(async () => {
    setNetwork(true);
    expect((await asAnn()).status).toBe(401);
  });
});

it.each([
  ['ann', 'Unsent note'],
  ['cat', ''],
])('after a 401, gives %s the draft "%s"', async (name, draft) => {
  const authorization = `Bearer ${activeSession().token}`;
  await community.guest.send('DELETE', '/session', {}, { authorization });
  await screen.findByText(/Your session has ended/);
  await closeApp();
  expect(await diskContents()).not.toContain('Secret letter');

  launch();
  await submitSignInForm(name);
  await screen.findByText(`Desk of ${name}`);
  expect(screen.getByLabelText('Note').props.value).toBe(draft);
  expect((await diskContents()).includes('Unsent note')).toBe(draft !== '');
});

it('shows "Update required" for a refused build, and keeps the session and the drafts', async () => {
  await community.setSettings({ app: { minVersion: '2.0.0' } });
  await request(readMe).catch(() => {});
  await screen.findByText('Update required');
  fireEvent.press(screen.getByRole('button', { name: 'Check again' }));
  await screen.findByText('This version is still not accepted.');

  await community.setSettings({});
  fireEvent.press(await screen.findByRole('button', { name: 'Check again', busy: false }));
  await screen.findByText('Desk of ann');
  expect(screen.getByDisplayValue('Unsent note')).toBeTruthy();
  await connected();
});

it("drops a demoted admin's data and drawer entries, also for a launch without a network", async () => {
  const pushes = callQuery(listPushes, {});
  await queryClient.fetchQuery(pushes);
  const panelEntry = () => screen.queryByText('Admin panel', { includeHiddenElements: true });
  expect(panelEntry()).toBeTruthy();

  await community.account('ann', { role: 'player' });
  await waitFor(() => expect(panelEntry()).toBeNull());
  expect(queryClient.getQueryData(pushes.queryKey)).toBeUndefined();

  await closeApp();
  await community.pause();
  launch('/panel/audit');
  await screen.findByText('This part is for admins');
});

it('asks to sign in, and erases nothing, when the keychain fails with the app on screen', async () => {
  await closeApp();
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Could not decrypt.'));
  launch();
  await screen.findByLabelText('Username');
  jest
    .mocked(SecureStore.getItemAsync)
    .mockImplementation(async (key) => SecureStore.keychain.get(key) ?? null);
  expect(await diskContents()).toContain('Secret letter');
});
