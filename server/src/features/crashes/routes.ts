import { CRASH_ENVELOPE_PATH, listCrashes } from '@rpg/contract/crashes';
import { phrase } from '@rpg/contract/phrase';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '../../core/refusal';
import type { Feature } from '../access/api';
import { networkOf, rateLimit } from '../access/rate-limit';
import { crashGroups, pruneCrashes, recordCrash } from './actions';
import { type Envelope, inflate, parseEnvelope } from './envelope';
import { reportOf } from './report';

const BODY_LIMIT = 256 * 1024;
// A phone's whole queue, which holds 30, fits in one window.
const REPORTS_PER_WINDOW = 30;
const WINDOW_SECONDS = 600;

const wrongKey = phrase('crashes.wrongKey', 'The key in the DSN belongs to another server.');

/** The native SDK names the key in a header, the app in the query, and a tunnel in the envelope. */
function keyOf({ headers, url }: FastifyRequest, { header }: Envelope): string | undefined {
  const named = /sentry_key=(\w+)/.exec(`${String(headers['x-sentry-auth'])} ${url}`);
  return (named ?? /^https?:\/\/(\w+)/.exec(header.dsn ?? ''))?.[1];
}

export const crashRoutes: Feature = async (api, services) => {
  const { jobs, secrets, store } = services;
  const uploads = rateLimit(services, REPORTS_PER_WINDOW, WINDOW_SECONDS);

  jobs.prune('crash reports', pruneCrashes);
  api.http(listCrashes, ({ query }) => crashGroups(store.db, query.before));

  // In a scope of its own, since an envelope comes under any content type or none.
  await api.fastify.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
    scope.post<{ Body: Buffer | undefined }>(
      CRASH_ENVELOPE_PATH,
      {
        bodyLimit: BODY_LIMIT,
        schema: { hide: true },
        onRequest: ({ ip }) => uploads.spend(networkOf(ip)),
      },
      async (request) => {
        const { body = Buffer.alloc(0), headers } = request;
        const envelope = parseEnvelope(await inflate(body, headers['content-encoding']));
        // The key ships in every app, so comparing it needs no care for timing.
        if (keyOf(request, envelope) !== secrets.crashKey)
          throw new Refusal('unauthorized', wrongKey());
        const report = reportOf(envelope);
        if (report) await store.write((tx) => recordCrash(tx, report));
        return { id: report?.eventId };
      },
    );
  });
};
