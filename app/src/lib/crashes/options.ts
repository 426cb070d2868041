import { CRASH_DSN_PATH, CRASH_ENVELOPE_PATH } from '@rpg/contract/crashes';
import type { IntegrityClaims } from '@rpg/contract/session';
import type { BrowserOptions, getClient } from '@sentry/browser';

import { integrityToken, serverUrl } from '../api/build-settings';
import { claimsOf } from '../session/token';
import { scrubEvent } from './scrub';

// The others collect breadcrumbs, sessions and addresses, or wrap the browser's functions.
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'Dedupe', 'RewriteFrames'];

/** A proxy answers for a backend that is down. */
export const isWorthRetrying = (status: number): boolean => status >= 500 || status === 429;

/** Null in development, and in a build without a readable integrity token. */
export function sentryOptions(clientOfSdk: typeof getClient) {
  const claims = claimsOf<IntegrityClaims>(integrityToken());
  if (__DEV__ || !claims) return null;
  const { app, version, crashKey, sentryDsn } = claims;
  return {
    tunnel: sentryDsn ? undefined : serverUrl() + CRASH_ENVELOPE_PATH,
    options: {
      dsn: sentryDsn ?? serverUrl().replace('://', `://${crashKey}@`) + CRASH_DSN_PATH,
      release: `${app}@${version}`,
      integrations: (all) => all.filter(({ name }) => INTEGRATIONS.includes(name)),
      beforeSend: (event) => scrubEvent(event, clientOfSdk()?.getOptions().stackParser),
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
      sendClientReports: false,
    } satisfies BrowserOptions,
  };
}
