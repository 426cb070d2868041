import { SECOND } from '../../../core/clock';
import type { Db } from '../../../core/db/store';
import type { Services } from '../../../core/services';
import type { Caller } from '../../access/caller';
import { storedRights } from '../../bridge/boards/stored';
import { boardsChanged, readSite } from '../../bridge/bridge';
import type { Reader } from '../reading/queries';

/** In case the signal of a change is lost on its way to this instance. */
const KEPT_FOR = 5 * SECOND;

/** The classes of members that may read the website's messages, or null if none were ever mirrored. */
async function readingClasses(db: Db): Promise<Set<string | null> | null> {
  const site = await readSite(db);
  if (!site) return null;
  const classes =
    site.messages === 'off' ? [] : Object.entries((await storedRights.read(db)) ?? {});
  return new Set(classes.flatMap(([key, { messages }]) => (messages.includes('read') ? key : [])));
}

/** Returns the way to learn what a member may read. Without the bridge, the mirror is closed. */
export function createReaders({ store, hub, settings }: Services) {
  let kept: { classes: ReturnType<typeof readingClasses>; until: number } | undefined;
  hub.on(boardsChanged, () => (kept = undefined));

  return async function readerOf({ id, rightsClass }: Caller): Promise<Reader> {
    if (!kept || kept.until < performance.now())
      kept = { classes: readingClasses(store.db), until: performance.now() + KEPT_FOR };
    const classes = await kept.classes.catch((error: unknown) => {
      kept = undefined;
      throw error;
    });
    const isOpen = !classes || (!!settings.current.website.bridge && classes.has(rightsClass));
    return { id, ownOnly: !isOpen };
  };
}
