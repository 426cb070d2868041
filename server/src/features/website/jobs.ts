import { isDeepStrictEqual } from 'node:util';

import { SECOND } from '../../core/clock';
import type { Services } from '../../core/services';
import { accountSourceOf } from '../../links/website/choose-source';
import { characterQueriesOf } from '../../links/website/presets';
import { recheckSessions, syncAccounts } from './account-sync';
import { syncCharacters } from './character-sync';
import { readHalt } from './halt';
import { problemOf, recordHealth, SYNCED_LINKS, type SyncedLink } from './health';
import { freeReusedIds } from './reused-ids';

/** Leaves half of the promised 30 seconds for the reading itself. */
const RECHECK_EVERY = 15 * SECOND;
const RETRY_AFTER_SEC = 30;

const RECHECK_JOB = 'website recheck';
export const fullReadJob = (link: SyncedLink) => `website ${link}`;

export function scheduleWebsiteJobs(services: Services): void {
  const { jobs, settings, store } = services;
  const website = () => settings.current.website;

  function scheduleCycle<Source>(
    link: SyncedLink,
    everySec: () => number,
    sourceOf: () => Source | null,
    sync: (services: Services, source: Source, stopping: AbortSignal) => Promise<void>,
  ) {
    let failed = false;
    const interval = () => Math.min(everySec(), failed ? RETRY_AFTER_SEC : Infinity) * SECOND;
    jobs.every(fullReadJob(link), interval, async (stopping) => {
      const source = sourceOf();
      failed = false;
      if (!source) return;
      await sync(services, source, stopping).catch(async (error: unknown) => {
        failed = true;
        if (!stopping.aborted) await recordHealth(services, link, { cycle: problemOf(error) });
      });
    });
  }

  scheduleCycle(
    'accounts',
    () => website().syncEverySec,
    () => accountSourceOf(website()),
    syncAccounts,
  );
  scheduleCycle(
    'characters',
    () => (website().characters ?? website()).syncEverySec,
    () => characterQueriesOf(website()),
    syncCharacters,
  );

  let lastMissing = new Set<string>();

  async function recheck(stopping: AbortSignal) {
    const source = accountSourceOf(website());
    if (!source) return;
    const missing = await recheckSessions(services, source, stopping);
    // Only a full read may deactivate, so a newly missing member brings one forward.
    if (missing.some((id) => !lastMissing.has(id))) void jobs.run(fullReadJob('accounts'));
    lastMissing = new Set(missing);
  }

  jobs.every(RECHECK_JOB, RECHECK_EVERY, async (stopping) => {
    await recheck(stopping).catch(async (error: unknown) => {
      if (!stopping.aborted) await recordHealth(services, 'accounts', { live: problemOf(error) });
    });
    if ((await readHalt(store.db, 'reusedIds'))?.accepted) {
      await freeReusedIds(services);
      void jobs.run(fullReadJob('accounts'));
    }
    for (const link of SYNCED_LINKS) {
      if ((await readHalt(store.db, link))?.accepted) void jobs.run(fullReadJob(link));
    }
  });

  let linked = website();
  settings.onChange(() => {
    if (isDeepStrictEqual(linked, website())) return;
    linked = website();
    for (const job of [RECHECK_JOB, ...SYNCED_LINKS.map(fullReadJob)]) void jobs.run(job);
  });
}
