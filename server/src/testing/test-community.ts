import { onTestFinished } from 'vitest';

import { type CommunityOptions, startCommunity } from './community';
import { startFullCommunity } from './full-community/full-community';

/** A community that stops when the calling test ends. */
export async function testCommunity(options?: CommunityOptions) {
  const community = await startCommunity(options);
  onTestFinished(community.stop);
  return community;
}

/** One with rows in every table, which stops when the calling test ends. */
export async function fullCommunity(options?: CommunityOptions) {
  const full = await startFullCommunity(options);
  onTestFinished(full.stop);
  return full;
}
