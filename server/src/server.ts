import type { AddressInfo } from 'node:net';

import { SECOND } from './core/clock';
import { packageFile } from './core/package-files';
import { relayEvents } from './core/relay';
import { openServices, type ServiceOptions, type Services } from './core/services';
import { FEATURES } from './feature-list';
import type { Api } from './features/access/api';
import { createGate } from './features/access/gate';
import { createHttpServer, mountHttpCall } from './features/access/http-calls';
import { publishOpenApi } from './features/access/open-api';
import { serveSockets } from './features/access/socket-calls';
import { reviewSockets } from './features/access/socket-review';
import { watchBrand } from './features/community/brand';
import { communityRoutes } from './features/community/routes';
import { serveWebApp } from './features/web/routes';

const SHUTDOWN_GRACE = 5 * SECOND;
/** After a restart every app dials at once. Past the default of 511, they would wait on retries. */
const WAITING_CONNECTIONS = 8192;

export interface ServerOptions extends Omit<ServiceOptions, 'serving'> {
  /** Where the exported web app is. */
  webRoot?: string;
}

export interface CommunityServer {
  services: Services;
  api: Api;
  /** Starts the jobs too. Resolves to the port, which matters when 0 was asked for. */
  listen(address: { port: number; host: string }): Promise<number>;
  /** Finishes the calls and writes under way. */
  close(): Promise<void>;
}

async function createApi(services: Services, webRoot: string): Promise<Api> {
  const fastify = createHttpServer(services);
  const gate = createGate(services);
  const review = await reviewSockets(services, gate);
  const mountSocketCall = serveSockets(services, gate, review);
  const api: Api = {
    fastify,
    gate,
    sendFinders: new Map(),
    readableSubjects: new Map(),
    calls: [],
    reviewSockets: review.all,
    settleRooms: review.settle,
    http(call, handle) {
      api.calls.push(call);
      mountHttpCall(fastify, gate, call, handle);
    },
    socket(call, handle) {
      api.calls.push(call);
      mountSocketCall(call, handle);
    },
  };

  publishOpenApi(api);
  fastify.get('/health', async () => {
    await services.store.db.selectFrom('sharedValues').select('key').limit(1).execute();
    return { ok: true };
  });
  for (const feature of FEATURES) await feature(api, services);
  const brand = await watchBrand(services);
  await communityRoutes(api, services, brand);
  await serveWebApp(fastify, services, brand, webRoot);
  relayEvents(services);
  services.hub.io.attach(fastify.server);
  return api;
}

export async function openServer(options: ServerOptions): Promise<CommunityServer> {
  const services = await openServices({ ...options, serving: true });
  const api = await createApi(services, options.webRoot ?? packageFile('dist', 'web')).catch(
    async (error: unknown) => {
      await services.close();
      throw error;
    },
  );
  const { fastify } = api;

  return {
    services,
    api,
    async listen(address) {
      await fastify.listen({ ...address, backlog: WAITING_CONNECTIONS });
      services.jobs.start();
      return (fastify.server.address() as AddressInfo).port;
    },
    async close() {
      const deadline = setTimeout(() => fastify.server.closeAllConnections(), SHUTDOWN_GRACE);
      // Closing the transports, unlike a disconnect, lets apps reconnect by themselves.
      fastify.server.removeAllListeners('upgrade');
      services.hub.io.engine.close();
      await fastify.close();
      clearTimeout(deadline);
      await services.close();
    },
  };
}
