import type { Answer, CallInput, ServerEvent, SocketCall } from '@rpg/contract/call';
import { sessionEnded, type SocketAuth } from '@rpg/contract/session';
import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import { buildIdentity, integrityToken, serverUrl } from '../api/build-settings';
import { applyRefusal } from '../api/client';
import { CallFailure } from '../api/failure';
import { readKnown } from '../api/known-parts';
import { readAnswer, readRefusal } from '../api/read-reply';
import { CALL_TIMEOUT_MS } from '../api/transport';
import { networkIdentity } from '../network/identity';
import { activeSession } from '../session/state';
import { createStore } from '../store';
import { reconnectDelay } from './backoff';

/** `offline` means that the phone has no network; `connecting` covers the waits between tries. */
export type Connection = 'connected' | 'connecting' | 'offline';

export const connectionStore = createStore<Connection>('connecting');

/** The server pings every 25 s and waits 20 s for the answer. */
const SILENCE_LIMIT_MS = 45_000;

/** Changes whenever a try ends, in a connection or without one. */
const triesEnded = createStore(0);
const endTry = () => triesEnded.set(triesEnded.get() + 1);

const handlers = new Map<string, Set<(payload: never) => void>>();
let socket: Socket | null = null;
let wanted = false;
let failures = 0;
let lastHeardAt = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

export function onServerEvent<Payload>(
  { name, schema }: ServerEvent<Payload>,
  handler: (payload: Payload) => void,
): () => void {
  const listeners = handlers.get(name) ?? new Set();
  const listener = (payload: Payload) => {
    const reading = schema ? readKnown(schema, payload) : { data: payload };
    if ('data' in reading) handler(reading.data);
  };
  handlers.set(name, listeners.add(listener));
  return () => listeners.delete(listener);
}

function hangUp(): void {
  clearTimeout(retryTimer);
  socket?.offAny().off().disconnect();
  socket = null;
  connectionStore.set(onlineManager.isOnline() ? 'connecting' : 'offline');
  endTry();
}

// Socket.IO's own reconnection gives up on any refusal, a temporary one included.
function retryLater(reason?: unknown): void {
  hangUp();
  retryTimer = setTimeout(dial, reconnectDelay(failures++));
  const refusal = readRefusal(reason);
  if (refusal) applyRefusal(refusal);
}

/** Each try gets a new socket, so it carries the newest token and no earlier send. */
function dial(): void {
  hangUp();
  const session = activeSession();
  if (!wanted || !session || !onlineManager.isOnline()) return;

  const auth: SocketAuth = {
    token: session.token,
    integrity: integrityToken(),
    build: buildIdentity(),
  };
  socket = io(serverUrl(), {
    auth,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    timeout: CALL_TIMEOUT_MS,
  })
    .on('connect', () => {
      failures = 0;
      connectionStore.set('connected');
      endTry();
    })
    .on('connect_error', (error: Error & { data?: unknown }) => retryLater(error.data))
    .on('disconnect', () => retryLater())
    .on(sessionEnded.name, retryLater)
    .onAny((name: string, payload: unknown) =>
      handlers.get(name)?.forEach((handler) => handler(payload as never)),
    );
  const hear = () => void (lastHeardAt = Date.now());
  socket.io.on('packet', hear).on('ping', hear);
  hear();
}

/**
 * Skips the wait between tries. Timers stand still in the background, so it also replaces a socket
 * that would have timed out by now.
 */
export function reconnectNow(): void {
  const patience = socket?.connected ? SILENCE_LIMIT_MS : CALL_TIMEOUT_MS;
  if (!socket || Date.now() - lastHeardAt > patience) dial();
}

/** The open socket, after one try at once if there is none. */
async function openSocket(): Promise<Socket | null> {
  reconnectNow();
  while (socket && !socket.connected) {
    await new Promise<void>((resolve) => {
      const unsubscribe = triesEnded.subscribe(() => resolve(unsubscribe()));
    });
  }
  return socket;
}

/** Keeps one socket open for the current session, until it ends or the result is called. */
export function keepConnected(): () => void {
  const signal = activeSession()?.lifetime.signal;
  // A socket can look open for most of a minute after its network has gone, or given way to another.
  const unsubscribe = networkIdentity.subscribe(dial);
  const stop = () => {
    signal?.removeEventListener('abort', hangUp);
    unsubscribe();
    wanted = false;
    hangUp();
  };
  signal?.addEventListener('abort', hangUp);
  wanted = true;
  failures = 0;
  dial();
  return stop;
}

/** Makes a socket call. While disconnected it dials, and fails if that does: nothing is buffered. */
export async function emitCall<C extends SocketCall>(
  call: C,
  body: CallInput<C>['body'],
): Promise<Answer<C>> {
  const session = activeSession();
  const line = await openSocket();
  if (!session || session.lifetime.signal.aborted) throw new CallFailure('dropped');
  if (!line) throw new CallFailure('offline');

  const reply: unknown = await line
    .timeout(CALL_TIMEOUT_MS)
    .emitWithAck(call.event, body)
    .catch(() => {
      if (!line.connected) throw new CallFailure('offline');
      // The connection may have stalled without closing, and Retry must not meet the same one.
      dial();
      throw new CallFailure('timeout');
    })
    .finally(() => {
      if (session.lifetime.signal.aborted) throw new CallFailure('dropped');
    });

  const refusal = readRefusal(reply);
  if (refusal) {
    applyRefusal(refusal);
    throw new CallFailure(refusal);
  }
  return readAnswer(call.answer, reply, 'server') as Answer<C>;
}
