import { networkIdentity } from './identity';
import { savesData } from './saves-data';

/** Only some browsers have it. */
const { connection } = navigator as { connection?: EventTarget & { saveData?: boolean } };

/** NetInfo's web side listens to `navigator.connection` alone in Chromium, which misses changes. */
export function watchNetwork(report: (online: boolean, serverInReach: boolean) => void) {
  const listener = () => {
    report(navigator.onLine, navigator.onLine);
    networkIdentity.set(String(navigator.onLine));
  };
  const noteSaving = () => savesData.set(connection?.saveData === true);
  connection?.addEventListener('change', noteSaving);
  window.addEventListener('online', listener);
  window.addEventListener('offline', listener);
  noteSaving();
  listener();
  return () => {
    connection?.removeEventListener('change', noteSaving);
    window.removeEventListener('online', listener);
    window.removeEventListener('offline', listener);
  };
}
