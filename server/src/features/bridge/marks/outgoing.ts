import { SECOND } from '../../../core/clock';
import type { Schema } from '../../../core/db/schema';
import { WebsiteRefusal } from '../../../links/bridge/client';
import { selectThread } from '../../forum/storage/queries';
import { websiteBoardId } from '../boards/ids';
import type { Bridge } from '../bridge';
import { secondOf } from '../threads/sequences';
import { deleteOutgoing, selectOutgoing } from './queries';

const MARKS_PER_RUN = 200;

type Mark = Schema['outgoingReads'];

/** Null for a thread that is gone. */
async function placeOf({ store }: Bridge, { kind, target }: Mark) {
  if (kind === 'board') return { boardId: websiteBoardId(target) ?? undefined };
  const thread = await selectThread(store.db, { id: Number(target) });
  return thread ? { threadId: Number(thread.externalId) } : null;
}

/** Tells the website what was read in the app. A mark waits for as long as the website is away. */
export async function sendMarks(bridge: Bridge): Promise<void> {
  for (const mark of await selectOutgoing(bridge.store.db, MARKS_PER_RUN)) {
    const place = await placeOf(bridge, mark);
    const through = Math.min(secondOf(mark.through), Math.ceil(bridge.clock() / SECOND));
    if (place) {
      await bridge
        .call('markRead', { accountId: mark.userId, through, ...place })
        .catch((error: unknown) => {
          if (!(error instanceof WebsiteRefusal)) throw error;
        });
    }
    await bridge.store.writeSlice(({ db }) => deleteOutgoing(db, mark));
  }
}
