import { startSession } from '@rpg/contract/session';

import type { Feature } from '../access/api';
import { createSignIn } from '../accounts/sign-in';
import { scheduleWebsiteJobs } from './jobs';
import { liveCheckOf } from './live-sign-in';

export const websiteRoutes: Feature = (api, services) => {
  const signIn = createSignIn(services, () => liveCheckOf(services));

  api.http(startSession, async ({ body, address }) =>
    api.gate.grant(await api.gate.loadCaller(await signIn(body, address))),
  );

  scheduleWebsiteJobs(services);
};
