import { captureException, getClient, init } from '@sentry/react-native';

import { sentryOptions } from './options';

/** Sentry's native side keeps each report on disk until it is sent, at the next launch if need be. */
export function setUpCrashReports(): void {
  const sentry = sentryOptions(getClient);
  if (!sentry) return;
  init({
    ...sentry.options,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
}

export function reportCrash(error: unknown): void {
  captureException(error, { level: 'fatal' });
}
