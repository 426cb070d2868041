import type { Feature } from '../access/api';
import { websiteBoards } from './boards/source';
import { scheduleBridgeJobs } from './sync/jobs';

export const bridgeRoutes: Feature = async (api, services) => {
  api.gate.boardSources.unshift(await websiteBoards(services));
  scheduleBridgeJobs(services);
};
