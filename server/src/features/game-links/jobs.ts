import { SECOND } from '../../core/clock';
import type { Services } from '../../core/services';
import { readGameBans } from '../../links/game-database/accounts';
import { banSourceOf } from '../../links/game-database/queries';
import { problemOf, readProblems, recordHealth } from '../website/health';
import { followCloseSetting, mirrorBans } from './bans';
import { deleteExpiredCodes } from './queries';

const BANS_JOB = 'game bans';
const BANS_EVERY = 30 * SECOND;

export function scheduleGameLinkJobs(services: Services): void {
  const { clock, jobs, settings, store } = services;
  jobs.prune('link codes', ({ db, now }) => deleteExpiredCodes(db, now));

  /** Answers what is wrong. A failed read lifts no ban. */
  async function syncBans(stopping: AbortSignal): Promise<string | null> {
    const source = banSourceOf(settings.current);
    const bans = source ? await readGameBans(source, clock(), stopping).catch(problemOf) : null;
    if (typeof bans === 'string') return bans;
    await mirrorBans(services, bans ?? new Map());
    return null;
  }

  jobs.every(BANS_JOB, BANS_EVERY, async (stopping) => {
    await followCloseSetting(services);
    const problem = await syncBans(stopping);
    // A good read of the bans says nothing of the characters, so it only ends a failure of its own.
    const hadFailed = Boolean((await readProblems(store.db, 'characters')).live);
    if (!stopping.aborted && (problem || hadFailed)) {
      await recordHealth(services, 'characters', { live: problem });
    }
  });
  settings.onChange(() => void jobs.run(BANS_JOB));
}
