import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Socket } from 'socket.io-client';

import * as client from '@/lib/api/client';
import { CallFailure } from '@/lib/api/failure';
import { draftStore } from '@/lib/drafts/store';
import { closeApp, diskContents, setNetwork, signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

const composer = () => screen.getByLabelText('Message');
const type = (text) => fireEvent.changeText(composer(), text);
const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
const settled = () => waitFor(() => expect(draftStore.get().size).toBe(0));
let ann;

const stored = async () =>
  (await ann.get('/chat/public/messages')).body.items.map(({ text }) => text).reverse();

async function send(text) {
  type(text);
  await press('Send');
}

/** Holds the next send before it leaves, and again before its answer returns. */
function slowLine() {
  const [leaving, answering] = [0, 1].map(() => {
    const gate: any = {};
    gate.passed = new Promise((open, fail) =>
      Object.assign(gate, { open, fail: () => fail(new Error('operation has timed out')) }),
    );
    gate.passed.catch(() => undefined);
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

async function reopen() {
  await closeApp();
  renderApp('/chat');
  await screen.findByLabelText('Message');
}

beforeEach(async () => {
  ann = await (await testCommunity()).member('ann');
  await signInAs('ann');
  renderApp('/chat');
  await screen.findByText('Live');
});

it('draws each line on its way once, and sends equal lines in turn', async () => {
  const { leaving, answering } = slowLine();
  await send('Again');
  await send(' Again ');
  await send('Last');
  expect(await screen.findAllByText('Sending…')).toHaveLength(3);

  leaving.open();
  await waitFor(() => expect(screen.getAllByText('Sending…')).toHaveLength(2));
  expect(screen.getAllByText('Again')).toHaveLength(2);
  answering.open();
  await settled();
  expect(await stored()).toEqual(['Again', 'Again', 'Last']);
});

it('goes on to the next line when an acknowledgement never comes', async () => {
  slowLine().leaving.open();
  await send('First');
  await send('Second');
  await settled();
  expect(await stored()).toEqual(['First', 'Second']);
});

it('clears a failed line that is found stored, and leaves what was typed meanwhile', async () => {
  const { leaving, answering } = slowLine();
  await send('Only once');
  type('Next');
  answering.fail();
  leaving.open();

  await waitFor(async () => expect(await diskContents()).not.toContain('/outbox/'));
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen(),
  );
  expect(composer()).toHaveDisplayValue('Next');
  expect(await stored()).toEqual(['Only once']);
});

it('sends only what was added to a returned line that the server had all along', async () => {
  const { request } = client;
  const unreachable = jest
    .spyOn(client, 'request')
    .mockImplementation((call, ...input) =>
      call.path === '/me/sends'
        ? Promise.reject(new CallFailure('timeout'))
        : request(call, ...input),
    );
  const { leaving, answering } = slowLine();
  answering.fail();
  leaving.open();
  await send('First');
  await waitFor(() => expect(composer()).toHaveDisplayValue('First'));

  await send('First and more');
  await settled();
  unreachable.mockRestore();
  expect(await stored()).toEqual(['First', 'and more']);
});

it('keeps a failed line apart from the next, over a restart, and retries it alone', async () => {
  const { leaving } = slowLine();
  await send('a'.repeat(300));
  type('Second');
  leaving.fail();
  await screen.findByText('Not sent');

  await reopen();
  await screen.findByText('Not sent');
  await press('Retry');
  await waitFor(() => expect(draftStore.get().size).toBe(1));
  expect(composer()).toHaveDisplayValue('Second');
  expect(await stored()).toEqual(['a'.repeat(300)]);
});

it('discards a failed line', async () => {
  const { leaving } = slowLine();
  await send('Second');
  type('Third');
  leaving.fail();

  await press('Discard');
  await waitFor(async () => expect(await diskContents()).not.toContain('Second'));
  expect(composer()).toHaveDisplayValue('Third');
  expect(await stored()).toEqual([]);
});

it('retries a returned line as it was, and keeps what was typed after it', async () => {
  slowLine().leaving.fail();
  await send('First');
  await waitFor(() => expect(composer()).toHaveDisplayValue('First'));
  type('First unfinish');
  await press('Retry');
  await waitFor(async () => expect(await stored()).toEqual(['First']));
  expect(composer()).toHaveDisplayValue('unfinish');
});

it('has a line that failed offline in the composer after the app is reopened', async () => {
  await setNetwork(false);
  await send('Not lost');
  await screen.findByRole('button', { name: 'Retry' });
  await reopen();
  expect(composer()).toHaveDisplayValue('Not lost');
});

it('returns a line to the composer when the app was closed before it left', async () => {
  slowLine();
  await send('Cut short');
  await waitFor(async () => expect(await diskContents()).toContain('/outbox/'));
  await reopen();
  await waitFor(() => expect(composer()).toHaveDisplayValue('Cut short'));
});
