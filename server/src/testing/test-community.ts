import { onTestFinished } from 'vitest';

import { type CommunityOptions, startCommunity } from './community';

/** A community that stops when the calling test ends. */
export async function testCommunity(options?: CommunityOptions) {
  const community = await startCommunity(options);
  onTestFinished(community.stop);
  return community;
}
