import { MINUTE } from '../../../core/clock';
import { sharedValue } from '../../../core/db/shared-value';
import { readLinkHealth, recordLinkResult } from '../../../core/link-health';
import type { Services } from '../../../core/services';
import { boardsChanged } from '../bridge';

/** When the website was last heard from, while it cannot be. */
export const awaySince = sharedValue<number | null>('bridge.awaySince');

/** The change loop, and the import or checksum pass. */
type Part = 'changes' | 'rounds';

/** Writes only when something has changed, and once a minute to keep the time of the last success. */
export function createHealthLog({ store, clock, log }: Services) {
  const problems: Partial<Record<Part, string | null>> = {};
  let writtenAt = -Infinity;
  let heardAt: number | undefined;

  return async function report(part: Part, problem: string | null): Promise<void> {
    if (part === 'changes' && !problem) heardAt = clock();
    if (problems[part] === problem && clock() < writtenAt + MINUTE) return;
    if (problem && problems[part] !== problem) log.error({ link: 'bridge' }, problem);
    problems[part] = problem;
    writtenAt = clock();
    await store.write(async (tx) => {
      const { lastSuccessAt } = await readLinkHealth(tx.db, 'bridge');
      await recordLinkResult(tx, 'bridge', problems.changes ?? problems.rounds ?? null);
      const held = (await awaySince.read(tx.db)) ?? null;
      if (part !== 'changes' || (held !== null) === (problem !== null)) return;
      await awaySince.write(tx, problem ? (heardAt ?? lastSuccessAt ?? tx.now) : null);
      tx.afterCommit((hub) => hub.raise(boardsChanged, null));
    });
  };
}
