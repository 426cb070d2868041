import type { z } from 'zod';

import type { Requirement } from './groups';
import type { WriteRestriction } from './restrictions';

/** Who may make a call. Every level but `ingest` also needs a valid integrity token. */
export type Access = Requirement | 'build' | 'ingest';

/** A `locked` write is refused while its sender is muted, restricted or runs an ad blocker. */
export type WriteLock = 'locked' | 'open';

interface CallBase {
  summary: string;
  access: Access;
  /** Set on the one call that a banned member's session may still make. */
  evenIfBanned?: true;
  answer: z.ZodType;
  /** Which of the website's restrictions refuses a `locked` write. By default `post`. */
  restriction?: WriteRestriction;
  /** The fields of an `open` write that put text before other members. A mute refuses them. */
  publishes?: readonly string[];
}

interface HttpBase extends CallBase {
  /** Under `/api`, or under `/ingest` for the `ingest` level. */
  path: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** In bytes, for a body that may be larger than usual. */
  bodyLimit?: number;
}

export type HttpCall = HttpBase &
  (
    | { method: 'GET'; lock?: never }
    | { method: 'POST' | 'PUT' | 'PATCH' | 'DELETE'; lock: WriteLock }
  );

export interface SocketCall extends CallBase {
  event: string;
  access: Requirement;
  lock: WriteLock;
  body: z.ZodType;
}

export type Call = HttpCall | SocketCall;

export const httpCall = <const C extends HttpCall>(call: C): C => call;
export const socketCall = <const C extends SocketCall>(call: C): C => call;

type Part = 'params' | 'query' | 'body';

/** What a client passes to a call. */
export type CallInput<C extends Call> = { [P in Part & keyof C]: z.input<C[P]> };
/** The same after parsing, as the server's handler sees it. */
export type ParsedInput<C extends Call> = { [P in Part & keyof C]: z.output<C[P]> };
export type Answer<C extends Call> = z.output<C['answer']>;

/** Whether the call needs a permission. */
export const isStaffCall = ({ access }: Call): boolean =>
  access !== 'build' && access !== 'ingest' && access !== 'member';

export const fullPath = (call: HttpCall): string =>
  `${call.access === 'ingest' ? '/ingest' : '/api'}${call.path}`;

/** An event that the server sends to the app. `payload` exists only as a type. */
export interface ServerEvent<Payload> {
  name: string;
  payload?: Payload;
  /** For a payload that holds a kind, so that the app can leave out one that it does not know. */
  schema?: z.ZodType<Payload>;
}

export const serverEvent = <Payload = null>(
  name: string,
  schema?: z.ZodType<Payload>,
): ServerEvent<Payload> => ({ name, schema });
