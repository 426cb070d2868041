import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Socket } from 'socket.io-client';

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

/** Holds the next send before it leaves, and again before its answer returns. */
function slowLine() {
  const [leaving, answering] = [0, 1].map(() => {
    const gate: any = {};
    gate.passed = new Promise((open, fail) => Object.assign(gate, { open, fail }));
    return gate;
  });
  const { emitWithAck } = Socket.prototype;
  const spy = jest.spyOn(Socket.prototype, 'emitWithAck');
  spy.mockImplementationOnce(async function (this: Socket, ...call) {
    spy.mockRestore();
    await leaving.passed;
    const answer = await emitWithAck.apply(this, call);
    await answering.passed;
    return answer;
  });
  return { leaving, answering };
}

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

  it('stores one message when the acknowledgement is lost and the member retries', async () => {
    await openChat();
    const { emitWithAck } = Socket.prototype;
    const lossy = jest.spyOn(Socket.prototype, 'emitWithAck');
    lossy.mockImplementationOnce(async function (this: Socket, ...call) {
      await emitWithAck.apply(this, call);
      throw new Error('operation has timed out');
    });
    type('Only once');
    fireEvent.press(sendButton());
    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
    await sent();
    lossy.mockRestore();
    expect(await stored()).toHaveLength(1);
    expect(screen.getAllByText('Only once')).toHaveLength(1);
  });

  it('shows a message on its way exactly once, and keeps what is typed meanwhile', async () => {
    await openChat();
    type('Again');
    fireEvent.press(sendButton());
    await sent();

    const { leaving, answering } = slowLine();
    type(' Again ');
    fireEvent.press(sendButton());
    await screen.findByText('Sending…');
    expect(screen.getAllByText('Again')).toHaveLength(2);
    expect(composer()).toHaveDisplayValue('');
    type('Next');

    leaving.open();
    await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
    expect(screen.getAllByText('Again')).toHaveLength(2);
    expect(sendButton()).toBeDisabled();

    answering.open();
    await waitFor(() => expect(sendButton()).toBeEnabled());
    expect(composer()).toHaveDisplayValue('Next');
    expect(await stored()).toMatchObject([{ text: 'Again' }, { text: 'Again' }]);
  });

  it('keeps a message on its way on disk, and puts it back when it fails', async () => {
    await openChat();
    const { leaving } = slowLine();
    type('First');
    fireEvent.press(sendButton());
    await screen.findByText('Sending…');
    type('Second');
    await waitFor(async () => expect(await diskContents()).toMatch(/First\\+nSecond/));

    leaving.fail(new Error('operation has timed out'));
    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText('Sending…')).toBeNull();
    expect(composer()).toHaveDisplayValue('First\nSecond');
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

  it('still has the draft of a failed send after the app is closed and reopened', async () => {
    await openChat();
    await setNetwork(false);
    type('Not lost');
    fireEvent.press(sendButton());
    await screen.findByRole('button', { name: 'Retry' });
    await closeApp();
    renderApp('/chat');
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Not lost');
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
