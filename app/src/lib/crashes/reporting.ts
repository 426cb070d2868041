import { captureException, getClient, init } from '@sentry/react-native';

import { sentryOptions } from './options';
import { makeStoredTransport } from './stored-transport';

export function setUpCrashReports(): void {
  const sentry = sentryOptions(getClient);
  if (!sentry) return;
  init({
    ...sentry.options,
    transport: makeStoredTransport,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
}

export function reportCrash(error: unknown): void {
  captureException(error, { level: 'fatal' });
}
