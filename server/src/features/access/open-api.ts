import swagger from '@fastify/swagger';
import { INTEGRITY_HEADER } from '@rpg/contract/session';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { packageVersion } from '../../core/package-files';

/** Must come before the routes, which it describes from their contract shapes. */
export async function publishOpenApi(fastify: FastifyInstance): Promise<void> {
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
  fastify.get('/openapi.json', { schema: { hide: true } }, async () => fastify.swagger());
}
