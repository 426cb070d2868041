import type { Answer, Call, HttpCall, ParsedInput, SocketCall } from '@rpg/contract/call';
import type { Requirement } from '@rpg/contract/groups';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { WebsiteSendKind } from '../../core/db/tables/access';
import type { Services } from '../../core/services';
import type { Caller } from './caller';
import type { Gate } from './gate';

type Request<C extends Call> = ParsedInput<C> &
  (C['access'] extends Requirement ? { caller: Caller } : unknown) &
  (C extends HttpCall ? { address: string } : unknown);

export type Handler<C extends Call> = (request: Request<C>) => Answer<C> | Promise<Answer<C>>;

export type HttpHandler<C extends Call> = (
  request: Request<C>,
  /** The server's own address, as the caller or a trusted proxy named it. */
  origin: Pick<FastifyRequest, 'protocol' | 'host'>,
) => ReturnType<Handler<C>>;

/**
 * Asks the website what a send stored, mirrors that and gives its id here. After `cancelSend`, a
 * send that stored nothing never will.
 */
export type SendFinder = (
  action: 'findSend' | 'cancelSend',
  key: { accountId: string; clientKey: string },
) => Promise<number | null>;

/** Of these ids, those that the member may read now. */
export type ReadableIds = (caller: Caller, ids: number[]) => Promise<number[]>;

/** How a feature answers the contract's calls. Each passes the gate as its definition says. */
export interface Api {
  http<C extends HttpCall>(call: C, handle: HttpHandler<C>): void;
  socket<C extends SocketCall>(call: C, handle: Handler<C>): void;
  /** For the few routes outside the contract, which pass no gate: files, crash reports and the radio's sound. */
  fastify: FastifyInstance;
  gate: Gate;
  /** For the kinds of send that go to the website. */
  sendFinders: Map<WebsiteSendKind, SendFinder>;
  /** By the first part of a notification's subject, such as `post` in `post:91`. */
  readableSubjects: Map<string, ReadableIds>;
  /** Every call mounted so far. */
  calls: Call[];
  /** Passes this instance's sockets through the gate again, after a change that affects all. */
  reviewSockets(): void;
  /** Resolves once this instance's sockets are in the rooms that the stored rights give them. */
  settleRooms(): Promise<void>;
}

export type Feature = (api: Api, services: Services) => void | Promise<void>;
