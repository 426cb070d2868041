import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { Bubble } from '@/components/messaging/Bubble';
import { draftStore } from '@/lib/drafts/store';
import { queryClient } from '@/lib/query/query-client';
import { closeApp, diskContents, setNetwork, signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

jest.mock('@/components/messaging/Bubble', () => ({
  Bubble: jest.fn(jest.requireActual('@/components/messaging/Bubble').Bubble),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const type = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const sendButton = () => screen.getByRole('button', { name: 'Send' });
const composer = () => screen.getByLabelText('Message');
const sent = () =>
  waitFor(() => {
    expect(composer()).toHaveDisplayValue('');
    expect(draftStore.get().size).toBe(0);
  });
let community, boss, socket;

const say = (text) => socket.ask('message.send', { channel: 'public', text, clientKey: text });
const stored = async () => (await boss.get('/chat/public/messages')).body.items;

async function openChat() {
  renderApp('/chat');
  await screen.findByText('Live');
}

beforeEach(async () => {
  community = await testCommunity();
  boss = await community.admin('boss');
  socket = await boss.connect();
  await community.account('ann');
  await signInAs('ann');
});

describe('the chatbox on a phone', () => {
  it('sends 300 emoji, and refuses 301 and a zero-width space', async () => {
    await openChat();
    type('\u200B');
    expect(sendButton()).toBeDisabled();
    type('😀'.repeat(301));
    expect(sendButton()).toBeDisabled();
    expect(screen.getByText('301 / 300')).toBeOnTheScreen();
    type('😀'.repeat(300));
    fireEvent.press(sendButton());
    await sent();
    expect(await stored()).toMatchObject([{ text: '😀'.repeat(300) }]);
  });

  it('draws only the new row when a message arrives', async () => {
    await say('one');
    await openChat();
    await say('two');
    await screen.findByText('two');
    // The refetch that follows a connect replaces every message.
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    jest.mocked(Bubble).mockClear();
    await say('three');
    await screen.findByText('three');
    expect(jest.mocked(Bubble).mock.calls.map(([{ text }]) => text)).toEqual(['three']);
  });

  it('draws the newest of many missed messages without waiting for a scroll event', async () => {
    for (let line = 1; line <= 80; line++) await say(`Line-${line}`);
    await openChat();
    await screen.findByText('Line-80');
    for (const y of [900, 1500, 2156]) {
      fireEvent.scroll(screen.getByTestId('transcript'), {
        nativeEvent: {
          contentOffset: { y },
          contentSize: { height: y + 844 },
          layoutMeasurement: { height: 844 },
        },
      });
    }
    await screen.findByText('Line-79');
    setNetwork(false);
    for (let line = 81; line <= 120; line++) await say(`Line-${line}`);
    setNetwork(true);
    expect(await screen.findByText('Line-120')).toBeOnTheScreen();
  });

  it('saves an arriving message without rewriting the rest of the cache', async () => {
    await openChat();
    await say('first-line');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await waitFor(async () => expect(await diskContents()).toMatch(/(?=.*first-line)(?=.*rules)/));
    await say('second-line');
    await waitFor(async () => expect(await diskContents()).toContain('second-line'));
    const writes = jest.mocked(AsyncStorage.setItem).mock.calls.map(([, value]) => value);
    expect(writes.findLast((value) => value.includes('second-line'))).not.toContain('rules');
  });

  it('names an author once for a run of messages, and opens the menu on a long press', async () => {
    await say('one');
    await say('two');
    await openChat();
    fireEvent(await screen.findByText('two'), 'longPress');
    await screen.findByText('Message from boss');
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(screen.getAllByLabelText('boss', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('takes a blocked line out of the menu that is open on it', async () => {
    const bob = await (await community.member('bob')).connect();
    const { id } = await bob.ask('message.send', {
      channel: 'public',
      text: 'Rude',
      clientKey: 'k',
    });
    await openChat();
    fireEvent.press(await screen.findByText('Rude'));
    await screen.findByText('Message from bob');
    await socket.ask('message.block', { id });
    await screen.findByText('Message removed');
    expect(screen.queryByText('Rude', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('reads back past the pages that an ignored member filled', async () => {
    const bob = await community.member('bob');
    await (await community.signIn('ann')).put(`/me/ignored/${bob.id}`);
    await say('Before the flood');
    const flood = await bob.connect();
    for (let line = 1; line <= 120; line++) {
      await flood.ask('message.send', { channel: 'public', text: 'Spam', clientKey: `${line}` });
    }
    await openChat();
    await screen.findByText('Before the flood');
    expect(screen.queryByText('Spam')).not.toBeOnTheScreen();
  });

  it('wipes an old message that was blocked while away, without the chatbox being opened', async () => {
    await openChat();
    const said: any[] = [];
    await act(async () => {
      for (let line = 1; line <= 100; line++) said.push(await say(`line-${line}-end`));
    });
    await waitFor(async () => expect(await diskContents()).toContain('line-100-end'));
    expect(await diskContents()).toContain('line-5-end');
    await closeApp();

    await socket.ask('message.block', { id: said[4].id });
    renderApp('/rules');
    await waitFor(async () => expect(await diskContents()).not.toContain('line-5-end'));
    expect(await diskContents()).toContain('line-4-end');
  });
});
