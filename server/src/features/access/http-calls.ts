import { fullPath, type HttpCall } from '@rpg/contract/call';
import { refusalSchema } from '@rpg/contract/refusal';
import { BUILD_HEADER, INTEGRITY_HEADER } from '@rpg/contract/session';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';

import { SECOND } from '../../core/clock';
import type { Services } from '../../core/services';
import type { HttpHandler } from './api';
import type { Caller } from './caller';
import { answerFailure } from './errors';
import type { Gate } from './gate';
import { readJsonBodies } from './json-body';
import { networkOf } from './rate-limit';
import { bearerOf } from './tokens';
import { ZOD_SCHEMAS } from './zod-schemas';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const BODY_LIMIT = 128 * 1024;
const INGEST_BODY_LIMIT = 16 * 1024 * 1024;

export function createHttpServer({ settings, log }: Services): FastifyInstance {
  function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { status, body } = answerFailure(
      error,
      `${request.method} ${request.routeOptions.url}`,
      log,
    );
    if (body.retryAfterSec) reply.header('retry-after', body.retryAfterSec);
    void reply.code(status).send(body);
  }

  const fastify = Fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: 60 * SECOND,
    trustProxy: settings.current.server.trustProxy,
    routerOptions: { maxParamLength: 1600 },
    frameworkErrors: refuse,
    return503OnClosing: false,
    schemaController: ZOD_SCHEMAS,
  });
  fastify.decorateRequest('caller', null);
  fastify.setErrorHandler(refuse);
  readJsonBodies(fastify);

  if (log.isLevelEnabled('debug')) {
    fastify.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) =>
      log.debug(
        { call: `${method} ${routeOptions.url}`, status: statusCode, ms: elapsedTime },
        'call',
      ),
    );
  }
  return fastify;
}

export const shapesOf = ({ params, query, body, answer }: HttpCall) => ({
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && { body }),
  response: { 200: answer, default: refusalSchema },
});

export function mountHttpCall<C extends HttpCall>(
  fastify: FastifyInstance,
  gate: Gate,
  call: C,
  handle: HttpHandler<C>,
): void {
  const { access, lock, evenIfBanned } = call;
  fastify.route({
    method: call.method,
    url: fullPath(call),
    bodyLimit: call.bodyLimit ?? (access === 'ingest' ? INGEST_BODY_LIMIT : BODY_LIMIT),
    schema: shapesOf(call),
    // Before the body is read, so that a stranger costs no parsing.
    async onRequest(request, reply) {
      const { headers } = request;
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      const visitor = {
        token: bearerOf(headers.authorization),
        integrity: headers[INTEGRITY_HEADER],
        build: headers[BUILD_HEADER],
        address: networkOf(request.ip),
      };
      if (access === 'ingest') await gate.admitIngest(visitor);
      else if (access === 'build') await gate.admitGuest(visitor);
      else request.caller = await gate.admitMember(visitor, { access, lock, evenIfBanned });
    },
    async handler(request) {
      const { caller } = request;
      if (caller && call.lock) await gate.checkWriteLock(caller, call, request.body ?? {});
      const input = { params: request.params, query: request.query, body: request.body };
      return handle({ caller, address: request.ip, ...input } as never, request);
    },
  });
}
