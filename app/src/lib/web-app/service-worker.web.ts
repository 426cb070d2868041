import { SERVICE_WORKER_PATH } from '@rpg/contract/community';

import { updateNotice } from '../session/state';

/** Browsers offer it only over HTTPS and on localhost. */
export const serviceWorkers = (): ServiceWorkerContainer | undefined => navigator.serviceWorker;

export const serviceWorker = async (): Promise<ServiceWorkerRegistration | undefined> =>
  serviceWorkers()
    ?.getRegistration()
    .catch(() => undefined);

export function registerServiceWorker(): void {
  // A launch opens the stored page, whose token the server may have revoked since.
  serviceWorkers()?.addEventListener('controllerchange', () => {
    if (updateNotice.get() !== null) window.location.reload();
  });
  serviceWorkers()
    ?.register(SERVICE_WORKER_PATH)
    .catch(() => undefined);
}
