import { networkIdentity } from './identity';

/** NetInfo's web side listens to `navigator.connection` alone in Chromium, which misses changes. */
export function watchNetwork(report: (online: boolean, serverInReach: boolean) => void) {
  const listener = () => {
    report(navigator.onLine, navigator.onLine);
    networkIdentity.set(String(navigator.onLine));
  };
  window.addEventListener('online', listener);
  window.addEventListener('offline', listener);
  listener();
  return () => {
    window.removeEventListener('online', listener);
    window.removeEventListener('offline', listener);
  };
}
