import type { Feature } from '../access/api';
import { websiteBoards } from './boards/source';
import { scheduleBridgeJobs } from './sync/jobs';
import { postFinder } from './writing/creating';

export const bridgeRoutes: Feature = async (api, services) => {
  api.gate.boardSources.unshift(await websiteBoards(services));
  for (const kind of ['thread', 'post'] as const)
    api.sendFinders.set(kind, postFinder(services, kind));
  scheduleBridgeJobs(services);
};
