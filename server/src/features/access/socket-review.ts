import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { type Me, meChanged, sessionEnded } from '@rpg/contract/session';
import type { Socket } from 'socket.io';

import { SECOND } from '../../core/clock';
import { roomOf } from '../../core/hub';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import { accessChangesWaiting, everyonesAccessChanged } from './actions';
import type { BoardAccess } from './boards/board-access';
import type { Gate } from './gate';
import { selectAccessChanges, selectLastAccessChange } from './queries';
import { type Rights, roomsOf } from './rights';

interface AdmittedSocket {
  integrity: string;
  build: string | undefined;
  sessionId: string;
  me: Me;
  rights: Rights;
  boards: BoardAccess;
  reviewsBefore: number;
}

export const stateOf = (socket: Socket): AdmittedSocket => socket.data;

const JOB = 'review sockets';
const SOCKETS_PER_TURN = 200;

/** Keeps open sockets in step with bans, rights, sessions and accepted builds. */
export async function reviewSockets(services: Services, gate: Gate) {
  const { hub, jobs, log, settings, store } = services;
  const { sockets, adapter } = hub.io.sockets;
  let lastChange = await selectLastAccessChange(store.db);
  let reviews = 0;
  let everyoneIsDue = false;

  function joinRooms(socket: Socket): void {
    const { me, rights } = stateOf(socket);
    const rooms = [socket.id, roomOf(me.id), ...roomsOf(rights)];
    for (const room of socket.rooms) if (!rooms.includes(room)) void socket.leave(room);
    void socket.join(rooms);
  }

  async function review(socket: Socket): Promise<void> {
    const state = stateOf(socket);
    try {
      gate.checkBuild(state);
      const caller = await gate.loadCaller(state.sessionId);
      const me = await gate.describe(caller);
      if (!socket.connected) return;
      const changed = !isDeepStrictEqual(me, state.me);
      Object.assign(state, { me, rights: caller.rights, boards: caller.boards });
      joinRooms(socket);
      if (changed) socket.emit(meChanged.name, me);
    } catch (error) {
      if (error instanceof Refusal) {
        socket.emit(sessionEnded.name, error.body);
        socket.disconnect(true);
      } else {
        // Closing only the transport makes the app reconnect, and so pass the gate afresh.
        log.error({ err: error }, 'socket review failed');
        socket.conn.close();
      }
    }
  }

  async function reviewEach(socketIds: string[]): Promise<void> {
    reviews++;
    for (let start = 0; start < socketIds.length; start += SOCKETS_PER_TURN) {
      if (start > 0) await nextTurn();
      const some = socketIds.slice(start, start + SOCKETS_PER_TURN);
      await Promise.all(some.flatMap((id) => sockets.get(id) ?? []).map(review));
    }
  }

  async function catchUp(): Promise<void> {
    for (;;) {
      const changes = await selectAccessChanges(store.db, { after: lastChange });
      if (changes.length === 0) break;
      const userIds = new Set(changes.map(({ userId }) => userId));
      await reviewEach(
        [...userIds].flatMap((userId) => [...(adapter.rooms.get(roomOf(userId)) ?? [])]),
      );
      lastChange = changes.at(-1)!.id;
    }
    if (!everyoneIsDue) return;
    everyoneIsDue = false;
    await reviewEach([...sockets.keys()]);
  }

  function all(): void {
    everyoneIsDue = true;
    void jobs.run(JOB);
  }

  // The signal makes it immediate. The poll finds what a command in another process wrote.
  jobs.every(JOB, SECOND / 2, catchUp, { onEveryInstance: true });
  hub.on(accessChangesWaiting, () => void jobs.run(JOB));
  hub.on(everyonesAccessChanged, all);
  settings.onChange(all);

  return {
    all,
    settle: () => jobs.run(JOB),
    count: () => reviews,
    welcome(socket: Socket): void {
      joinRooms(socket);
      // A review that ran during the handshake could not see this socket.
      if (reviews !== stateOf(socket).reviewsBefore) void review(socket);
    },
  };
}

export type SocketReview = Awaited<ReturnType<typeof reviewSockets>>;
