import type { FastifyInstance } from 'fastify';

import { checkJsonSize, type JsonLimits } from '../../core/bounded-json';

const CALL_JSON: JsonLimits = { entries: 1000, containers: 1000, values: 5000 };
const INGEST_JSON: JsonLimits = { entries: 10_000, containers: 250_000, values: 1_000_000 };

/** Reads JSON bodies, and refuses one that holds too much before it is parsed. */
export function readJsonBodies(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      // Many clients name JSON on every request, with a body or without.
      if (body === '') return done(null, undefined);
      const isIngest = request.routeOptions.url?.startsWith('/ingest/');
      try {
        checkJsonSize(body, isIngest ? INGEST_JSON : CALL_JSON);
      } catch (refusal) {
        return done(refusal as Error);
      }
      void parseJson(request, body, done);
    },
  );
}
