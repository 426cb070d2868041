import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { type CommunityOptions, startCommunity } from '../../server/src/testing/community';

const WEB_ROOT = join(import.meta.dirname, '../../dist/web');

/** A real server that also serves the built web app, until the calling test ends. */
export async function webCommunity(options: CommunityOptions = {}) {
  if (!existsSync(join(WEB_ROOT, 'index.html'))) {
    throw new Error('The web app is not built. Run `npm run build -- web`.');
  }
  const community = await startCommunity({ webRoot: WEB_ROOT, ...options });
  onTestFinished(community.stop);
  return community;
}
