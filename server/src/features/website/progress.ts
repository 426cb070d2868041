import { SECOND } from '../../core/clock';
import { readLinkHealth } from '../../core/link-health';
import type { Services } from '../../core/services';
import type { SyncedLink } from './health';

const SAY_EVERY = 2 * SECOND;

/** Logs how far a link's first sync has come. Later ones are silent. */
export async function firstSyncProgress({ store, log, clock }: Services, link: SyncedLink) {
  const isFirst = (await readLinkHealth(store.db, link)).lastSuccessAt === null;
  let saidAt = -Infinity;
  return {
    advance(read: number): void {
      if (!isFirst || clock() < saidAt + SAY_EVERY) return;
      saidAt = clock();
      log.info({ link, read }, `first sync: ${read} ${link} so far`);
    },
    finish(read: number): void {
      if (isFirst) log.info({ link, read }, `first sync: all ${read} ${link} are in`);
    },
  };
}
