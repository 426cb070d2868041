import {
  captureException,
  getClient,
  init,
  makeBrowserOfflineTransport,
  makeFetchTransport,
} from '@sentry/browser';

import { isWorthRetrying, sentryOptions } from './options';

// Only a rejected send is queued.
const makeStrictTransport: typeof makeFetchTransport = (options) => {
  const transport = makeFetchTransport(options);
  return {
    ...transport,
    async send(envelope) {
      const answer = await transport.send(envelope);
      const { statusCode = 200 } = answer;
      if (isWorthRetrying(statusCode)) throw new Error('The report was not taken.');
      return answer;
    },
  };
};

/** Returns the way to report an error. */
export function startBrowserClient(): typeof captureException {
  const sentry = sentryOptions(getClient);
  if (sentry) {
    init({
      ...sentry.options,
      // Without a tunnel the key goes in the query, which privacy filter lists block.
      tunnel: sentry.tunnel,
      transport: (options) =>
        makeBrowserOfflineTransport(makeStrictTransport)({ ...options, flushAtStartup: true }),
    });
  }
  return captureException;
}
