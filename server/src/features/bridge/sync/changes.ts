import { SECOND } from '../../../core/clock';
import type { Result } from '../../../links/bridge/protocol';
import { type Bridge, siteOf } from '../bridge';
import { mirrorRecords } from './answers';
import { CHANGE_HANDLERS, type ChangeHandler, mirroredCollections } from './kinds';

/** A busy website never runs out of entries, and the job has other things to see to. */
const LONGEST_RUN = 10 * SECOND;

type Entry = Result<'changes'>['changes'][number];

/** Returns the ids of the entries that are dealt with. A kind that fails holds up no other. */
async function handle(bridge: Bridge, entries: Entry[], failures: unknown[]): Promise<number[]> {
  const failed = new Set<string>();
  async function run(kind: string, handler: ChangeHandler): Promise<void> {
    const ids = new Set(entries.flatMap((entry) => (entry.kind === kind ? entry.itemId : [])));
    if (ids.size === 0) return;
    await handler(bridge, [...ids]).catch((error: unknown) => {
      failed.add(kind);
      failures.push(error);
    });
  }

  for (const [kind, handler] of Object.entries(CHANGE_HANDLERS)) await run(kind, handler);
  for (const collection of mirroredCollections(await siteOf(bridge)))
    await run(collection.change, (_, ids) =>
      mirrorRecords(bridge, collection, ids.filter(Boolean)),
    );
  return entries.flatMap(({ id, kind }) => (failed.has(kind) ? [] : id));
}

/** Deals with the website's waiting entries, and acknowledges each once its change is stored. */
export async function followChanges(bridge: Bridge): Promise<void> {
  const deadline = performance.now() + LONGEST_RUN;
  const failures: unknown[] = [];
  for (let acknowledge: number[] = []; ;) {
    const { changes } = await bridge.call('changes', { acknowledge });
    if (failures.length > 0) throw failures[0];
    if (changes.length === 0 || performance.now() > deadline) return;
    acknowledge = await handle(bridge, changes, failures);
  }
}
