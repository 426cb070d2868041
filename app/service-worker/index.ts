import { clientsClaim, type RouteHandlerCallback } from 'workbox-core';
import { matchPrecache, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** From the build. Each file is named by its content, so a page never gets another version's. */
declare const BUILT_FILES: string[];
declare const SHELL_PATH: string;
/** From the server, which writes the community's name and token into the page. */
declare const PAGE_REVISION: string;

const PATIENCE_SEC = 3;
const NOT_A_SCREEN = /^\/(api|ingest|ads|brand|health|stream|socket\.io)(\/|$)|\.json$/;

// The page and its files are stored together, or not at all. Nothing else is ever stored.
precacheAndRoute([
  { url: `${SHELL_PATH}?stored`, revision: PAGE_REVISION },
  ...BUILT_FILES.map((url) => ({ url, revision: null })),
]);

const storedPage = () => matchPrecache(`${SHELL_PATH}?stored`);

const serverOrStored = new NetworkOnly({
  networkTimeoutSeconds: PATIENCE_SEC,
  plugins: [
    {
      handlerDidError: storedPage,
      // A reverse proxy answers like this while the server is down.
      handlerWillRespond: async ({ response }) =>
        (response.status >= 500 && (await storedPage())) || response,
    },
  ],
});

// A launch does not wait for the network. A reload, which bypasses caches, brings the latest page.
const page: RouteHandlerCallback = async (load) =>
  (load.request.cache === 'default' && (await storedPage())) || serverOrStored.handle(load);

registerRoute(new NavigationRoute(page, { denylist: [NOT_A_SCREEN] }));

async function openTapped(link: string): Promise<void> {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab || !link.startsWith('/')) return void (await self.clients.openWindow(link));
  tab.postMessage({ tappedLink: link });
  await tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTapped(event.notification.data.link));
});

void self.skipWaiting();
clientsClaim();
