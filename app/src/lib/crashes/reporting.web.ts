import type { captureException, SeverityLevel } from '@sentry/browser';

import { afterFirstContent } from '../first-content';

// Sentry is large, so it loads after the first screen, or at the first error.
const LOAD_DELAY_MS = 2000;

let loading: Promise<typeof captureException | undefined> | undefined;

function loadClient() {
  loading ??= import('./browser-client')
    .then(({ startBrowserClient }) => startBrowserClient())
    .catch(() => (loading = undefined));
  return loading;
}

function report(error: unknown, level: SeverityLevel): void {
  void loadClient().then((capture) => capture?.(error, { level }));
}

export function setUpCrashReports(): void {
  // The browser's own notices, such as ResizeObserver's, come without an error.
  window.addEventListener('error', ({ error }) => error && reportCrash(error));
  window.addEventListener('unhandledrejection', ({ reason }) => report(reason, 'error'));
  window.addEventListener('online', loadClient);
  afterFirstContent(() => setTimeout(loadClient, LOAD_DELAY_MS));
}

export const reportCrash = (error: unknown): void => report(error, 'fatal');
