import { EventEmitter } from 'node:events';

import type { ServerEvent } from '@rpg/contract/call';
import type { Permission } from '@rpg/contract/groups';
import { Server } from 'socket.io';

export const EVERYONE = 'members';
/** Anyone with a permission. */
export const STAFF = 'staff';
/** Full admins. */
export const ADMINS = 'admins';
export const permissionRoom = (permission: Permission): string => `permission:${permission}`;
export const groupRoom = (groupId: string): string => `group:${groupId}`;
/** The group's members who hold `moderate`. */
export const groupModeratorsRoom = (groupId: string): string => `moderators:${groupId}`;
export const roomOf = (userId: string): string => `user:${userId}`;

const SPREAD_MS_PER_SOCKET = 2;

/** A message between server instances. `payload` exists only as a type, and travels as JSON. */
export interface Signal<Payload> {
  signal: string;
  payload?: Payload;
}

export const signal = <Payload = null>(name: string): Signal<Payload> => ({ signal: name });

/** An event with its recipients. */
export interface Emission {
  rooms: string | string[];
  except: string[];
  name: string;
  payload: unknown;
}

const emitted = signal<Emission>('emitted');

/** Carries events to sockets, and signals to every instance that shares the database. */
export class Hub {
  readonly io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 64 * 1024,
    connectTimeout: 15_000,
  });

  private readonly listeners = new EventEmitter();

  /** Takes a signal to the other instances, where there can be any. */
  forward?: (name: string, payload: unknown) => void;

  /** A command replaces this, as it has no sockets of its own. */
  send = (emission: Emission): void => this.raise(emitted, emission);

  constructor() {
    this.on(emitted, ({ rooms, except, name, payload }) =>
      this.io.local.to(rooms).except(except).emit(name, payload),
    );
  }

  emit<Payload>(
    rooms: string | string[],
    event: ServerEvent<Payload>,
    payload: NoInfer<Payload>,
    except: string[] = [],
  ): void {
    // To Socket.IO an empty list of rooms means everyone.
    if (rooms.length > 0) this.send({ rooms, except, name: event.name, payload });
  }

  /** Reaches only this instance's sockets, for use in a signal's listener. */
  emitHere<Payload>(
    rooms: string | [string, ...string[]],
    event: ServerEvent<Payload>,
    payload: NoInfer<Payload>,
    except: string[] = [],
  ): void {
    this.io.local.to(rooms).except(except).emit(event.name, payload);
  }

  /** The time over which apps spread the fetch that an event to everyone causes. */
  get spreadMs(): number {
    return this.io.sockets.sockets.size * SPREAD_MS_PER_SOCKET;
  }

  raise<Payload>({ signal: name }: Signal<Payload>, payload: NoInfer<Payload>): void {
    this.raiseHere(name, payload);
    this.forward?.(name, payload);
  }

  raiseHere(name: string, payload: unknown): void {
    this.listeners.emit(name, payload);
  }

  on<Payload>({ signal: name }: Signal<Payload>, listener: (payload: Payload) => void): void {
    this.listeners.on(name, listener);
  }
}
