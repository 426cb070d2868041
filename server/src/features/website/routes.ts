import { ingestAccounts } from '@rpg/contract/accounts';
import { startSession } from '@rpg/contract/session';

import type { Feature } from '../access/api';
import { createSignIn } from '../accounts/sign-in';
import { welcomeMember } from '../bridge/accounts/welcome';
import { ingestAccountBatch } from './ingest';
import { scheduleWebsiteJobs } from './jobs';
import { websiteCheckOf } from './sign-in-check';

export const websiteRoutes: Feature = (api, services) => {
  const signIn = createSignIn(services, () => websiteCheckOf(services));

  api.http(startSession, async ({ body, address }) => {
    const sessionId = await signIn(body, address);
    await welcomeMember(services, sessionId);
    return api.gate.grant(await api.gate.loadCaller(sessionId));
  });
  api.http(ingestAccounts, ({ body }) => ingestAccountBatch(services, body));

  scheduleWebsiteJobs(services);
};
