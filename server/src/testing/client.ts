import { fullPath } from '@rpg/contract/call';
import { io, type Socket } from 'socket.io-client';

export interface Reply {
  status: number;
  body: any;
  headers: Headers;
}

/** Plain HTTP, with none of the app's own client in between. */
export function httpClient(base: () => string, headers: Record<string, string>) {
  async function send(method: string, path: string, body?: unknown, extra = {}): Promise<Reply> {
    const response = await fetch(base() + path, {
      method,
      headers: { 'content-type': 'application/json', ...headers, ...extra },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    return { status: response.status, body: await response.json(), headers: response.headers };
  }
  return {
    headers,
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

/** A call's path below its prefix, with every parameter set to one value. */
export const examplePath = (call: any, value = '1') =>
  fullPath(call)
    .replace(/^\/\w+/, '')
    .replace(/:\w+/g, value);

export type TestSocket = Socket & {
  /** The payloads of one event, as heard so far. */
  heard(event: string): any[];
  ask(event: string, payload?: unknown): Promise<any>;
};

/** Rejects with the refusal when the server turns the socket away. */
export function connectSocket(url: string, auth: object, options = {}): Promise<TestSocket> {
  const socket = io(url, {
    transports: ['websocket'],
    auth,
    reconnection: false,
    forceNew: true,
    ...options,
  });
  const events: [string, unknown][] = [];
  socket.onAny((event, payload) => events.push([event, payload]));
  const extras = {
    heard: (name: string) =>
      events.filter(([event]) => event === name).map(([, payload]) => payload),
    ask: (event: string, payload?: unknown) => socket.emitWithAck(event, payload),
  };
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(Object.assign(socket, extras)));
    socket.once('disconnect', (reason) => reject(new Error(`disconnected: ${reason}`)));
    socket.once('connect_error', (error: any) => reject(error.data ?? error));
  });
}

/** The body of an answer that must be a success. */
export async function accepted(request: Promise<Reply>): Promise<any> {
  const { status, body } = await request;
  if (status !== 200) throw new Error(`Refused: ${JSON.stringify(body)}`);
  return body;
}
