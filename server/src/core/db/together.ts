/**
 * Runs steps that do not depend on each other, so that on PostgreSQL they share round trips. Unlike
 * `Promise.all` it fails only once all have ended, so that none outlives the undoing of its write.
 */
export async function together<const Steps extends readonly Promise<unknown>[]>(steps: Steps) {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}
