import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import { SERVICE_WORKER_PATH } from '@rpg/contract/community';
import { phrase } from '@rpg/contract/phrase';
import { nothingHere } from '@rpg/contract/refusal';
import { WEB_INTEGRITY_META } from '@rpg/contract/session';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { packageVersion } from '../../core/package-files';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import { issueWebToken } from '../access/integrity';
import type { Brand } from '../community/brand';
import { contentPolicy } from './content-policy';
import { MANIFEST_PATH, manifestOf, withIdentity } from './identity';

const NOT_A_SCREEN = /^\/(api|ingest|ads|brand|_expo|assets)(\/|$)/;
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

const notBuilt = phrase('web.notBuilt', 'The web app is not built. Run `npm run build`.');

/** Serves the exported app. Any path that is not a file or a call is one of its screens. */
export async function serveWebApp(
  fastify: FastifyInstance,
  { settings, secrets }: Services,
  brand: Brand,
  root: string,
): Promise<void> {
  const version = packageVersion();

  function requireEnabled(): void {
    if (!settings.current.web.enabled) throw new Refusal('not_found', nothingHere());
  }

  async function readBuilt(name: string): Promise<string> {
    requireEnabled();
    return readFile(join(root, name), 'utf8').catch(() => {
      throw new Refusal('unavailable', notBuilt());
    });
  }

  async function buildPage(): Promise<string> {
    const page = await readBuilt('index.html');
    const token = issueWebToken(version, settings.current, secrets);
    const meta = `<meta name="${WEB_INTEGRITY_META}" content="${token}">`;
    return withIdentity(page.replace('</head>', `${meta}</head>`), settings.current, brand);
  }

  async function sendPage(request: FastifyRequest, reply: FastifyReply): Promise<string> {
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !NOT_A_SCREEN.test(request.url);
    if (!isScreen) throw new Refusal('not_found', nothingHere());
    const page = await buildPage();
    reply.type('text/html; charset=utf-8').headers({
      'content-security-policy': contentPolicy(settings.current),
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
    return page;
  }

  fastify.get(MANIFEST_PATH, async (_, reply) => {
    requireEnabled();
    reply.type('application/manifest+json').header('cache-control', 'no-cache');
    return manifestOf(settings.current, brand);
  });

  // A browser stores the page again only when the worker's own text changes.
  fastify.get(SERVICE_WORKER_PATH, async (_, reply) => {
    const worker = await readBuilt(SERVICE_WORKER_PATH);
    const revision = hash('sha256', (await buildPage()) + contentPolicy(settings.current));
    reply.type('text/javascript; charset=utf-8').header('cache-control', 'no-cache');
    return `const PAGE_REVISION = '${revision}';\n${worker}`;
  });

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
