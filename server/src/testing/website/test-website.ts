import { onTestFinished } from 'vitest';

import { startWebsite } from './website';

/** A stand-in website that stops when the calling test ends. */
export async function testWebsite() {
  const website = await startWebsite();
  onTestFinished(website.stop);
  return website;
}
