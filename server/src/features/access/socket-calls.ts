import type { SocketCall } from '@rpg/contract/call';
import type { SocketAuth } from '@rpg/contract/session';
import type { Socket } from 'socket.io';

import { describeIssue, Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import type { Handler } from './api';
import { answerFailure } from './errors';
import type { Gate } from './gate';
import { dropWhenFarBehind } from './slow-listeners';
import { type SocketReview, stateOf } from './socket-review';

/** Admits sockets and answers their events. Returns the way to mount a call. */
export function serveSockets({ hub, log }: Services, gate: Gate, review: SocketReview) {
  const mounted = new Map<string, { call: SocketCall; handle: (request: never) => unknown }>();

  async function answer(socket: Socket, event: string, payload: unknown): Promise<unknown> {
    const entry = mounted.get(event);
    if (!entry) throw new Refusal('not_found', 'There is no such event.');
    const { call, handle } = entry;
    const { integrity, build, sessionId } = stateOf(socket);
    gate.checkBuild(integrity, build);
    const caller = await gate.admit(sessionId, call);
    const parsed = call.body.safeParse(payload);
    if (!parsed.success) throw new Refusal('invalid', describeIssue(parsed.error));
    if (call.lock === 'locked') await gate.checkWriteLock(caller, parsed.data as object);
    return call.answer.parse(await handle({ caller, body: parsed.data } as never));
  }

  async function admit(socket: Socket): Promise<void> {
    const { token, integrity, build }: Partial<SocketAuth> = socket.handshake.auth;
    gate.checkBuild(integrity, build);
    const reviewsBefore = review.count();
    const caller = await gate.admit(gate.sessionOf(token), { access: 'member' });
    socket.data = {
      integrity,
      build,
      sessionId: caller.sessionId,
      me: await gate.describe(caller),
      rights: caller.rights,
      reviewsBefore,
    };
  }

  hub.io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const { body } = answerFailure(error, 'connect', log);
        next(Object.assign(new Error(body.error), { data: body }));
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
