import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import {
  type Action,
  NONCE_HEADER,
  PROTOCOL_VERSION,
  type RefusalAnswer,
  type Requests,
  type Result,
  sign,
  SIGNATURE_HEADER,
  TIME_HEADER,
} from '../../links/bridge/protocol';
import { cancelSend, findSend } from './member';
import { messagingActions } from './messaging';
import { websitePages } from './pages';
import { postingActions } from './posting';
import { readingActions } from './reading';
import { now, Refused, refuseUnless, WebsiteState } from './state';

type Actions = { [A in Action]: (request: Requests[A]) => Result<A> };

/** Takes the place of one request. `run` does the action, and nothing returned drops the connection. */
type Interception = (run: () => object) => object | void | Promise<object | void>;

/** A website in memory, on a free loopback port, that speaks the bridge protocol. */
export async function startWebsite() {
  const state = new WebsiteState();
  const secret = randomBytes(32).toString('hex');
  const actions: Actions = {
    ...readingActions(state),
    ...postingActions(state),
    ...messagingActions(state),
    findSend: (request) => findSend(state, request),
    cancelSend: (request) => cancelSend(state, request),
  };
  const nonces = new Set<string>();
  const requests: any[] = [];
  const interceptions = new Map<Action, Interception>();
  const intercept = (action: Action, handle: Interception) =>
    void interceptions.set(action, handle);
  let isDown = false;

  function answer(request: any, time: string, nonce: string): object {
    try {
      const clock = now() + state.limits.clockAhead;
      refuseUnless(Math.abs(clock - Number(time)) <= 300, 'clock', { now: clock });
      refuseUnless(!nonces.has(nonce), 'replay');
      nonces.add(nonce);
      const known = request.protocol === PROTOCOL_VERSION && Object.hasOwn(actions, request.action);
      refuseUnless(known, 'protocol', { protocol: PROTOCOL_VERSION });
      return structuredClone({ result: actions[request.action as Action](request) });
    } catch (error) {
      if (error instanceof Refused) return error.answer;
      return { refused: 'failed', message: (error as Error).stack };
    }
  }

  async function serve(incoming: IncomingMessage, response: ServerResponse) {
    const header = (name: string) => String(incoming.headers[name]);
    const [time, nonce, body] = [header(TIME_HEADER), header(NONCE_HEADER), await text(incoming)];
    if (isDown) return response.writeHead(502).end('<h1>Bad Gateway</h1>');
    if (header(SIGNATURE_HEADER) !== sign(secret, 'request', time, nonce, body))
      return response.writeHead(401).end('{"refused":"signature"}');

    const request = JSON.parse(body);
    requests.push(request);
    const handle: Interception = interceptions.get(request.action) ?? ((run) => run());
    interceptions.delete(request.action);
    const sent = JSON.stringify(await handle(() => answer(request, time, nonce)));
    if (!sent) return response.destroy();
    return response.setHeader(SIGNATURE_HEADER, sign(secret, 'answer', nonce, sent)).end(sent);
  }

  const server = createServer(
    (incoming, response) => void serve(incoming, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;

  return {
    url,
    secret,
    /** For community.yaml. */
    settings: { website: { bridge: { url, secret } } },
    state,
    /** Every signed request so far. */
    requests,
    /** The protocol's actions, with its rules and without HTTP. */
    actions,
    ...websitePages(state),
    goDown: () => void (isDown = true),
    comeBack: () => void (isDown = false),
    /** These four each apply to the next request for the action. */
    intercept,
    dropAnswer: (action: Action) => intercept(action, (run) => void run()),
    dropRequest: (action: Action) => intercept(action, () => {}),
    refuse: (action: Action, refusal: RefusalAnswer) => intercept(action, () => refusal),
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
