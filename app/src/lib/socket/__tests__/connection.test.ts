import { chatArrived, sendChat } from '@rpg/contract/chat';
import { waitFor } from '@testing-library/react-native';
import { Server } from 'socket.io';

import { sessionStore } from '@/lib/session/state';
import { startImpostor } from '@/testing/impostor';
import { signInAs, testCommunity } from '@/testing/phone';

import * as backoff from '../backoff';
import {
  connectionStore,
  emitCall,
  keepConnected,
  onServerEvent,
  reconnectNow,
} from '../connection';

const say = (text, channel = 'public') => emitCall(sendChat, { channel, text, clientKey: text });
const becomes = (state) => waitFor(() => expect(connectionStore.get()).toBe(state));

it('waits 1 s, doubling to 30 s', () => {
  expect([0, 1, 2, 3, 4, 5, 6, 5000].map(backoff.reconnectDelay)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000, 30_000,
  ]);
});

describe('a signed-in phone', () => {
  let community;
  let ann;
  let stop;

  beforeEach(async () => {
    community = await testCommunity();
    ann = await community.member('ann');
    await signInAs('ann');
  });

  afterEach(() => stop());

  it('fails a send while the server is away, never sends it later, and hears events again', async () => {
    const heard = [];
    const stopHearing = onServerEvent(chatArrived, (messages) => heard.push(...messages));
    stop = keepConnected();
    await becomes('connected');
    await expect(say('no entry', 'admin')).rejects.toMatchObject({
      refusal: { error: 'forbidden' },
    });

    await community.pause();
    await becomes('connecting');
    await expect(say('lost')).rejects.toMatchObject({ kind: 'offline' });
    await community.restart();
    await becomes('connected');
    await expect(say('kept')).resolves.toMatchObject({ text: 'kept' });

    await waitFor(() => expect(heard.map(({ text }) => text)).toEqual(['kept']));
    expect((await ann.get('/chat/public/messages')).body.items).toHaveLength(1);
    stopHearing();
  });

  it('dials for a send without waiting for the next try', async () => {
    const frozen = jest.spyOn(backoff, 'reconnectDelay').mockReturnValue(2 ** 30);
    stop = keepConnected();
    await becomes('connected');
    await community.pause();
    await becomes('connecting');
    await community.restart();

    await expect(say('at once')).resolves.toMatchObject({ text: 'at once' });
    frozen.mockRestore();
  });

  it('replaces a socket that has been silent while timers stood still, and no other', async () => {
    stop = keepConnected();
    await becomes('connected');
    reconnectNow();
    expect(connectionStore.get()).toBe('connected');

    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
    reconnectNow();
    later.mockRestore();
    expect(connectionStore.get()).toBe('connecting');
    await becomes('connected');
  });

  it('keeps trying after a temporary refusal', async () => {
    const impostor = await startImpostor(() => {});
    const data = { error: 'unavailable', message: 'Later.' };
    const busy = new Server(impostor.server);
    const refused = new Promise((resolve) =>
      busy.use((_, next) => resolve(next(Object.assign(new Error(), { data })))),
    );
    stop = keepConnected();
    await refused;
    impostor.close();

    await becomes('connected');
    expect(sessionStore.get().status).toBe('signedIn');
    await busy.close();
  });

  it('learns of a ban from a refused connection', async () => {
    await community.account('ann', { banned: true, banReason: 'Cheating' });
    stop = keepConnected();
    await waitFor(() =>
      expect(sessionStore.get()).toEqual({
        status: 'banned',
        ban: { reason: 'Cheating', until: null, token: expect.any(String) },
      }),
    );
  });
});
