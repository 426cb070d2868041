import { ingestAccounts } from '@rpg/contract/accounts';
import { startSession } from '@rpg/contract/session';

import type { Feature } from '../access/api';
import { createSignIn } from '../accounts/sign-in';
import { ingestAccountBatch } from './ingest';
import { scheduleWebsiteJobs } from './jobs';
import { websiteCheckOf } from './sign-in-check';

export const websiteRoutes: Feature = (api, services) => {
  const signIn = createSignIn(services, () => websiteCheckOf(services));

  api.http(startSession, async ({ body, address }) =>
    api.gate.grant(await api.gate.loadCaller(await signIn(body, address))),
  );
  api.http(ingestAccounts, ({ body }) => ingestAccountBatch(services, body));

  scheduleWebsiteJobs(services);
};
