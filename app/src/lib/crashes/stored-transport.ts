import AsyncStorage from '@react-native-async-storage/async-storage';
import { type BrowserOptions, createTransport } from '@sentry/browser';
import axios from 'axios';

import { isWorthRetrying } from './options';

const PREFIX = 'crash-report/';
const REPORTS_KEPT = 30;
const UPLOAD_TIMEOUT_MS = 15_000;

let storedCount = 0;

/** Oldest first. */
const waitingKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).sort();

async function store(envelope: string): Promise<void> {
  await AsyncStorage.setItem(`${PREFIX}${Date.now()}-${storedCount++}`, envelope);
  const surplus = (await waitingKeys()).slice(0, -REPORTS_KEPT);
  if (surplus.length > 0) await AsyncStorage.multiRemove(surplus);
}

async function uploadWaiting(url: string): Promise<void> {
  for (const key of await waitingKeys()) {
    const { status } = await axios.post(url, await AsyncStorage.getItem(key), {
      headers: { 'Content-Type': 'application/x-sentry-envelope' },
      timeout: UPLOAD_TIMEOUT_MS,
      validateStatus: null,
    });
    if (isWorthRetrying(status)) return;
    await AsyncStorage.removeItem(key);
  }
}

/**
 * Stores each report before sending it, and tries again at each launch. Sentry's native transport
 * deletes a report that is answered with an error, even by a proxy during a restart.
 */
export const makeStoredTransport: NonNullable<BrowserOptions['transport']> = (options) => {
  let uploading = Promise.resolve();
  const upload = () =>
    (uploading = uploading.then(() => uploadWaiting(options.url)).catch(() => {}));

  void upload();
  return createTransport(options, async ({ body }) => {
    await store(typeof body === 'string' ? body : new TextDecoder().decode(body));
    // After a fatal error, Sentry keeps the app open for this for two seconds at most.
    await upload();
    return {};
  });
};
