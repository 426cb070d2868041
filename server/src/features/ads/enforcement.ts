import type { LockState } from '@rpg/contract/ads';

import { MINUTE, SECOND } from '../../core/clock';
import { readLinkHealth, recordLinkResult } from '../../core/link-health';
import type { OwnerFile } from '../../core/owner-file';
import type { Services } from '../../core/services';
import type { Api } from '../access/api';
import { type Listing, runningAds } from './catalog';
import { adHostProblem } from './host';
import { isMassBlocked, lockInputChanged } from './mass-block';

const PROBE_JOB = 'probe ad host';
const FOLLOW_JOB = 'follow ad lock';

/** Decides whether the lock is in force, and tells open sockets whenever that changes. */
export async function superviseLock(api: Api, services: Services, catalog: OwnerFile<Listing[]>) {
  const { clock, hub, jobs, settings, store } = services;
  const readHostDown = async () => (await readLinkHealth(store.db, 'ads')).failing;
  let hostDown = await readHostDown();
  let massBlocked = await isMassBlocked(store.db);
  let announced = state();
  let probing: Promise<void> | null = null;

  function withoutAds(): LockState | null {
    if (runningAds(catalog.current, clock()).length === 0) return 'no_ad';
    return settings.current.ads.host && hostDown ? 'host_down' : null;
  }

  function state(): LockState {
    const { lock } = settings.current.ads;
    if (lock === 'off') return 'off';
    const wanted = lock === 'enforce' ? 'enforced' : 'observing';
    return withoutAds() ?? (massBlocked ? 'mass_block' : wanted);
  }

  async function follow(): Promise<void> {
    hostDown = await readHostDown();
    massBlocked = await isMassBlocked(store.db);
    if (announced === state()) return;
    announced = state();
    api.reviewSockets();
  }

  async function probeAndRecord(): Promise<void> {
    const [listing] = runningAds(catalog.current, clock());
    if (!listing) return;
    const problem = await adHostProblem(settings.current.ads, listing);
    await store.write(async (tx) => {
      await recordLinkResult(tx, 'ads', problem);
      tx.afterCommit((hub) => hub.raise(lockInputChanged, null));
    });
    await jobs.run(FOLLOW_JOB);
  }

  const probe = () => (probing ??= probeAndRecord().finally(() => (probing = null)));

  function reconsider(): void {
    void jobs.run(FOLLOW_JOB);
    void jobs.run(PROBE_JOB);
  }

  api.gate.enforceAdLockWhile(() => state() === 'enforced');
  jobs.every(PROBE_JOB, MINUTE, probe);
  // Polled too, since ads start and end at midnight with no event.
  jobs.every(FOLLOW_JOB, 5 * SECOND, follow, { onEveryInstance: true });
  hub.on(lockInputChanged, () => void jobs.run(FOLLOW_JOB));
  catalog.onChange(reconsider);
  settings.onChange(reconsider);

  return {
    state,
    follow,
    /** Whether "blocked" can mean a blocker. The host may have gone down since the last probe. */
    async believesBlocked(): Promise<boolean> {
      if (state() === 'off') return false;
      if (settings.current.ads.host) await probe();
      return withoutAds() === null;
    },
  };
}
