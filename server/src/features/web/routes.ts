import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import { phrase } from '@rpg/contract/phrase';
import { nothingHere } from '@rpg/contract/refusal';
import { WEB_INTEGRITY_META } from '@rpg/contract/session';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { packageVersion } from '../../core/package-files';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import { issueWebToken } from '../access/integrity';
import { contentPolicy } from './content-policy';

const NOT_A_SCREEN = /^\/(api|ingest|ads|_expo|assets)(\/|$)/;
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

const notBuilt = phrase('web.notBuilt', 'The web app is not built. Run `npm run build`.');

/** Serves the exported app. Any path that is not a file or a call is one of its screens. */
export async function serveWebApp(
  fastify: FastifyInstance,
  { settings, secrets }: Services,
  root: string,
): Promise<void> {
  const version = packageVersion();

  async function sendPage(request: FastifyRequest, reply: FastifyReply): Promise<string> {
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !NOT_A_SCREEN.test(request.url);
    if (!isScreen || !settings.current.web.enabled) throw new Refusal('not_found', nothingHere());
    const page = await readFile(join(root, 'index.html'), 'utf8').catch(() => {
      throw new Refusal('unavailable', notBuilt());
    });
    reply.type('text/html; charset=utf-8').headers({
      'content-security-policy': contentPolicy(settings.current),
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
    const token = issueWebToken(version, settings.current, secrets);
    return page.replace('</head>', `<meta name="${WEB_INTEGRITY_META}" content="${token}"></head>`);
  }

  fastify.setNotFoundHandler(sendPage);
  await fastify.register(fastifyStatic, {
    root,
    index: false,
    preCompressed: true,
    cacheControl: false,
    decorateReply: false,
    allowedPath: (path) =>
      settings.current.web.enabled && /\.\w+$/.test(path) && !path.endsWith('.html'),
    setHeaders(response, path) {
      const lasting = NAMED_BY_CONTENT.test(path);
      response.setHeader(
        'cache-control',
        lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('x-content-type-options', 'nosniff');
    },
  });
}
