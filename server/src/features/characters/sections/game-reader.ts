import { once } from 'node:events';

import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { MINUTE, SECOND } from '../../../core/clock';
import type { Services } from '../../../core/services';
import type { CharacterPage, Section } from '../../../links/game-database/queries';
import {
  readNames,
  readSections,
  type SectionReading,
} from '../../../links/game-database/sections';
import { isTimeout, LinkFailure } from '../../../links/website/failure';
import type { Database } from '../../../links/website/mysql';
import { type Names, namesOf } from './names';

const CONNECTIONS = 2;
const WAITING = 50;
/** Well within the time that the app waits for an answer. */
const DEADLINE = 8 * SECOND;
/** How long a database that cannot be reached, or a query that timed out, is left alone. */
const PAUSE = 30 * SECOND;
const NAMES_KEPT = 10 * MINUTE;

/** The way from character pages to the game's database: few connections and a short queue. */
export function createGameReader({ clock, log }: Services, page: CharacterPage) {
  const pool = pLimit(CONNECTIONS);
  const timing = { perf: { now: clock }, ttlResolution: 0, max: 100 };
  const paused = new LRUCache<string, true>({ ...timing, ttl: PAUSE });
  const logged = new LRUCache<string, true>({ ...timing, ttl: MINUTE });

  function noteFailure(failure: LinkFailure): void {
    const { setting, message } = failure;
    if (isTimeout(failure) || setting === page.database?.setting) paused.set(setting, true);
    if (logged.has(setting)) return;
    logged.set(setting, true);
    log.warn({ link: 'characters' }, message);
  }

  /** Undefined when the database is busy, slow or down. */
  async function inTurn<Result>(work: (database: Database) => Promise<Result>) {
    const { database } = page;
    if (!database || pool.pendingCount >= WAITING) return undefined;
    const deadline = AbortSignal.timeout(DEADLINE);
    const reading = pool(async () => {
      if (deadline.aborted || paused.has(database.setting)) return undefined;
      return work(database).catch((error: unknown) => {
        if (!(error instanceof LinkFailure)) throw error;
        return void noteFailure(error);
      });
    });
    return Promise.race([reading, once(deadline, 'abort').then(() => undefined)]);
  }

  const lists = new LRUCache<string, Names>({
    ...timing,
    ttl: NAMES_KEPT,
    async fetchMethod(id, _held, { options }) {
      const list = page.lists.get(id)!;
      if ('names' in list) return namesOf(Object.entries(list.names));
      const pairs = await inTurn((database) => readNames(database, list.query));
      if (!pairs) options.ttl = PAUSE;
      return namesOf(pairs ?? []);
    },
  });

  return {
    /** The lists that these sections use. One that cannot be read is empty. */
    async names(sections: Section[]): Promise<Map<string, Names>> {
      const columns = sections.flatMap((section) => Object.values(section.columns));
      const ids = [...new Set(columns.flatMap(({ list }) => list ?? []))];
      return new Map(
        await Promise.all(ids.map(async (id) => [id, await lists.forceFetch(id)] as const)),
      );
    },

    /** By section id. A section that was not read has no entry. */
    async rows(sections: Section[], characterId: string): Promise<Map<string, SectionReading>> {
      const readings = await inTurn(async (database) => {
        const due = sections.filter(({ query }) => query && !paused.has(query.setting));
        const read = await readSections(database, due, characterId);
        for (const result of read.values()) if (result instanceof LinkFailure) noteFailure(result);
        return read;
      });
      return readings ?? new Map();
    },
  };
}
