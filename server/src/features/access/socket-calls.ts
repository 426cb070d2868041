import proxyAddr from '@fastify/proxy-addr';
import type { SocketCall } from '@rpg/contract/call';
import { nothingHere } from '@rpg/contract/refusal';
import type { SocketAuth } from '@rpg/contract/session';
import type { Socket } from 'socket.io';

import { invalidInput, Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import type { Handler } from './api';
import { answerFailure } from './errors';
import type { Gate } from './gate';
import { networkOf } from './rate-limit';
import { dropWhenFarBehind } from './slow-listeners';
import { type SocketReview, stateOf } from './socket-review';

/** Admits sockets and answers their events. Returns the way to mount a call. */
export function serveSockets({ hub, log, settings }: Services, gate: Gate, review: SocketReview) {
  const isTrustedProxy = proxyAddr.compile(settings.current.server.trustProxy);
  const mounted = new Map<string, { call: SocketCall; handle: (request: never) => unknown }>();

  async function answer(socket: Socket, event: string, payload: unknown): Promise<unknown> {
    const entry = mounted.get(event);
    if (!entry) throw new Refusal('not_found', nothingHere());
    const { call, handle } = entry;
    gate.checkBuild(stateOf(socket));
    const caller = await gate.loadCaller(stateOf(socket).sessionId);
    await gate.authorize(caller, call);
    const parsed = call.body.safeParse(payload);
    if (!parsed.success) throw invalidInput(parsed.error);
    await gate.checkWriteLock(caller, call, parsed.data as object);
    return call.answer.parse(await handle({ caller, body: parsed.data } as never));
  }

  async function admit(socket: Socket): Promise<void> {
    const { token, integrity, build }: Partial<SocketAuth> = socket.handshake.auth;
    const address = networkOf(proxyAddr(socket.request, isTrustedProxy) ?? '');
    const reviewsBefore = review.count();
    const caller = await gate.admitMember(
      { token, integrity, build, address },
      { access: 'member' },
    );
    socket.data = {
      integrity,
      build,
      sessionId: caller.sessionId,
      me: await gate.describe(caller),
      rights: caller.rights,
      boards: caller.boards,
      reviewsBefore,
    };
  }

  hub.io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const { body } = answerFailure(error, 'connect', log);
        next(Object.assign(new Error(body.error), { data: body }));
        // Socket.IO leaves the connection open for more handshakes. The refusal is sent first.
        if (body.error === 'rate_limited') setImmediate(() => socket.conn.close());
      },
    );
  });

  hub.io.on('connection', (socket) => {
    dropWhenFarBehind(socket.conn);
    review.welcome(socket);
    socket.onAny((event: string, ...rest: unknown[]) => {
      const last = rest.at(-1);
      void answer(socket, event, rest[0])
        .catch((error: unknown) => answerFailure(error, event, log).body)
        .then((result) => typeof last === 'function' && last(result));
    });
  });

  return <C extends SocketCall>(call: C, handle: Handler<C>): void =>
    void mounted.set(call.event, { call, handle });
}
