import { type Call, fullPath, type HttpCall } from '@rpg/contract/call';
import { INTEGRITY_HEADER } from '@rpg/contract/session';
import Fastify from 'fastify';

import { packageVersion } from '../../core/package-files';
import type { Api } from './api';
import { shapesOf } from './http-calls';
import { ZOD_SCHEMAS } from './zod-schemas';

function securityOf({ access }: HttpCall): Record<string, string[]> {
  if (access === 'ingest') return { ingestKey: [] };
  return access === 'build' ? { integrity: [] } : { integrity: [], session: [] };
}

/** The plugin must come before the routes, so it gets a Fastify of its own, which never listens. */
async function describeCalls(calls: Call[]): Promise<object> {
  const { default: swagger } = await import('@fastify/swagger');
  const { jsonSchemaTransform } = await import('fastify-type-provider-zod');
  const fastify = Fastify({ schemaController: ZOD_SCHEMAS });
  await fastify.register(swagger, {
    openapi: {
      info: { title: 'RPG Community', version: packageVersion() },
      components: {
        securitySchemes: {
          integrity: { type: 'apiKey', in: 'header', name: INTEGRITY_HEADER },
          session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          ingestKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  for (const call of calls.filter((any) => 'path' in any)) {
    const schema = { summary: call.summary, security: [securityOf(call)], ...shapesOf(call) };
    fastify.route({ method: call.method, url: fullPath(call), schema, handler() {} });
  }
  await fastify.ready();
  return fastify.swagger();
}

/** Few servers are ever asked for it, so it is made on the first request. */
export function publishOpenApi({ fastify, calls }: Api): void {
  let description: Promise<object> | undefined;
  fastify.get('/openapi.json', () => (description ??= describeCalls(calls)));
}
