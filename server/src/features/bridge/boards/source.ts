import { isDeepStrictEqual } from 'node:util';

import { LONGEST_POST } from '@rpg/contract/forum';

import { HOUR, SECOND, toIsoOrNull } from '../../../core/clock';
import type { Db } from '../../../core/db/store';
import type { Services } from '../../../core/services';
import { everyonesAccessChanged } from '../../access/actions';
import type { BoardSource, ReadableBoards } from '../../access/boards/board-access';
import { boardsChanged, readSite } from '../bridge';
import { awaySince } from '../sync/health';
import { boardsFor, withoutPrivileges } from './readable';
import { rightsReadAt, storedBoards, storedRights } from './stored';

export const BOARDS_JOB = 'load website boards';

const RIGHTS_LAST = HOUR;
const COMMON_TAGS = ['b', 'i', 'u', 'color', 'size', 'url', 'img', 'quote', 'list', 'code'];
const NO_BOARDS: ReadableBoards = new Map();

const load = async (db: Db) => ({
  boards: (await storedBoards.read(db)) ?? [],
  classes: new Map(Object.entries((await storedRights.read(db)) ?? {})),
  maxPostLength: Math.min((await readSite(db))?.maxPostLength ?? Infinity, LONGEST_POST),
  tags: [...COMMON_TAGS, ...((await readSite(db))?.customTags ?? [])].map((tag) =>
    tag.toLowerCase(),
  ),
  asOf: toIsoOrNull((await awaySince.read(db)) ?? null),
});

/** The website's boards, by its rights alone. Each instance keeps them in memory. */
export async function websiteBoards(services: Services): Promise<BoardSource> {
  const { store, hub, jobs, settings, clock } = services;
  let known = await load(store.db);
  let readAt = (await rightsReadAt.read(store.db)) ?? 0;
  const answers = new Map<string, ReadableBoards>();
  const isOutdated = () => clock() > readAt + RIGHTS_LAST;
  let wasOutdated = isOutdated();
  let isDue = false;

  async function reload(): Promise<void> {
    if (!settings.current.website.bridge) return;
    const before = { known, readAt };
    // The time also shows a change whose signal was lost.
    const latest = (await rightsReadAt.read(store.db)) ?? 0;
    if (isDue || latest !== readAt) {
      isDue = false;
      known = await load(store.db);
      readAt = latest;
    }
    if (
      wasOutdated === isOutdated() &&
      (known === before.known || isDeepStrictEqual(known, before.known))
    )
      return;
    wasOutdated = isOutdated();
    answers.clear();
    hub.raise(everyonesAccessChanged, null);
  }

  jobs.every(BOARDS_JOB, 5 * SECOND, reload, { onEveryInstance: true });
  hub.on(boardsChanged, () => {
    isDue = true;
    void jobs.run(BOARDS_JOB);
  });

  return ({ rightsClass }) => {
    const rights = rightsClass !== null && known.classes.get(rightsClass);
    if (!rights || !settings.current.website.bridge) return NO_BOARDS;
    const key = `${isOutdated()} ${rightsClass}`;
    if (!answers.has(key)) {
      const everyone = [...known.classes.values()].map(({ boards }) => boards);
      const granted = isOutdated() ? withoutPrivileges(rights.boards, everyone) : rights.boards;
      answers.set(key, boardsFor(known.boards, granted, known));
    }
    return answers.get(key)!;
  };
}
