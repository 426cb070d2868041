import { isDeepStrictEqual } from 'node:util';

import { HOUR, MINUTE, SECOND } from '../../../core/clock';
import type { Services } from '../../../core/services';
import { LinkFailure } from '../../../links/website/failure';
import { sendReads } from '../../messages/website/collection';
import { problemOf } from '../../website/health';
import { storedBoards } from '../boards/stored';
import { refreshRightsWhenDue } from '../boards/sync';
import { type Bridge, bridgeOf } from '../bridge';
import { receiveMarks } from '../marks/incoming';
import { sendMarks } from '../marks/outgoing';
import { followChanges } from './changes';
import { createHealthLog } from './health';
import { deleteUpdatesBefore } from './queries';
import { checkMirror, LONGEST_REST, needsImport } from './rounds';

export const CHANGES_JOB = 'bridge changes';
export const CHECK_JOB = 'bridge check';
export const MARKS_JOB = 'bridge read marks';

const POLL_EVERY = 1.5 * SECOND;
const POLL_AFTER_FAILURE = 5 * SECOND;
/** For the marks that raised no entry, and those made before the website was linked. */
const ALL_MARKS_EVERY = HOUR;
const RETRY_AFTER = 10 * SECOND;
/** Longer than any request and the storing of its answer. */
const UPDATES_KEPT = 10 * MINUTE;

export function scheduleBridgeJobs(services: Services): void {
  const { jobs, settings } = services;
  const report = createHealthLog(services);
  let pause = POLL_EVERY;
  let rest = LONGEST_REST;
  let isChecking = false;
  let marksDueAt = 0;

  const whenLinked =
    (work: (bridge: Bridge) => Promise<unknown>, onFailure?: (problem: string) => Promise<void>) =>
    async (stopping: AbortSignal) => {
      const bridge = bridgeOf(services, stopping);
      if (!bridge) return;
      await work(bridge).catch((error: unknown) => {
        // The change loop reports a website that is away.
        if (stopping.aborted || (!onFailure && error instanceof LinkFailure)) return;
        const problem = problemOf(error);
        return onFailure?.(problem);
      });
    };

  async function follow(bridge: Bridge): Promise<void> {
    pause = POLL_AFTER_FAILURE;
    await refreshRightsWhenDue(bridge).finally(() => followChanges(bridge));
    pause = POLL_EVERY;
    await report('changes', null);
    if (!isChecking && rest !== RETRY_AFTER && (await needsImport(bridge)))
      void jobs.run(CHECK_JOB);
  }

  async function check(bridge: Bridge): Promise<void> {
    [isChecking, rest] = [true, RETRY_AFTER];
    const checked = await checkMirror(bridge).finally(() => (isChecking = false));
    rest = checked.rest;
    await report('rounds', checked.halt);
  }

  async function exchangeMarks(bridge: Bridge): Promise<void> {
    await sendMarks(bridge);
    await sendReads(bridge);
    if (bridge.clock() < marksDueAt || !(await storedBoards.read(bridge.store.db))) return;
    await receiveMarks(bridge);
    marksDueAt = bridge.clock() + ALL_MARKS_EVERY;
  }

  jobs.every(
    CHANGES_JOB,
    () => pause,
    whenLinked(follow, (problem) => report('changes', problem)),
  );
  jobs.every(
    CHECK_JOB,
    () => rest,
    whenLinked(check, (problem) => report('rounds', problem)),
  );
  jobs.every(MARKS_JOB, 2 * SECOND, whenLinked(exchangeMarks));
  jobs.prune('bridge updates', ({ db, now }) => deleteUpdatesBefore(db, now - UPDATES_KEPT));

  let link = settings.current.website.bridge;
  settings.onChange(() => {
    if (isDeepStrictEqual(link, settings.current.website.bridge)) return;
    link = settings.current.website.bridge;
    for (const job of [CHANGES_JOB, CHECK_JOB]) void jobs.run(job);
  });
}
