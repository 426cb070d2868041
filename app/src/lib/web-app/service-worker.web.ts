import { SERVICE_WORKER_PATH } from '@rpg/contract/community';

/** Browsers offer it only over HTTPS and on localhost. */
export const serviceWorkers = (): ServiceWorkerContainer | undefined => navigator.serviceWorker;

export const serviceWorker = async (): Promise<ServiceWorkerRegistration | undefined> =>
  serviceWorkers()
    ?.getRegistration()
    .catch(() => undefined);

export function registerServiceWorker(): void {
  serviceWorkers()
    ?.register(SERVICE_WORKER_PATH)
    .catch(() => undefined);
}
