import type { CharacterSection } from '@rpg/contract/character-sections';
import { LRUCache } from 'lru-cache';

import { SECOND } from '../../../core/clock';
import type { Services } from '../../../core/services';
import { characterPageOf, type Section } from '../../../links/game-database/queries';
import type { Row } from '../../../links/website/cells';
import { LinkFailure } from '../../../links/website/failure';
import { rateLimit } from '../../access/rate-limit';
import type { HeldCharacter, Viewer } from '../views';
import { createGameReader } from './game-reader';
import { toSection } from './views';

const PAGE_KEPT = 30 * SECOND;
const FAILED_PAGE_KEPT = 5 * SECOND;
const CACHE_CHARACTERS = 16_000_000;
const READS_A_MINUTE = { member: 30, everyone: 1200 };

interface Asked {
  sections: Section[];
  characterId: string;
  callerId: string;
}

/** Returns the function that gives a character's sections, from ingest or the game's database. */
export function createSectionReader(services: Services) {
  const { clock, settings } = services;
  const memberReads = rateLimit(services, READS_A_MINUTE.member, 60);
  const allReads = rateLimit(services, READS_A_MINUTE.everyone, 60);

  function open() {
    const page = characterPageOf(settings.current);
    const game = createGameReader(services, page);

    async function query({ sections, characterId, callerId }: Asked) {
      await memberReads.spend(callerId);
      await allReads.spend('');
      const [readings, lists] = await Promise.all([
        game.rows(sections, characterId),
        game.names(sections),
      ]);
      return sections.flatMap((section) => {
        const reading = readings.get(section.id);
        if (reading === null) return [];
        return toSection(section, reading instanceof LinkFailure ? null : (reading ?? null), lists);
      });
    }

    // Requests for one page while it is being read share that read.
    const queried = new LRUCache<string, CharacterSection[], Asked>({
      maxSize: CACHE_CHARACTERS,
      sizeCalculation: (sections) => 500 + JSON.stringify(sections).length,
      ttl: PAGE_KEPT,
      ttlResolution: 0,
      perf: { now: clock },
      ignoreFetchAbort: true,
      async fetchMethod(_key, _held, { context, options }) {
        const sections = await query(context);
        if (sections.some(({ available }) => !available)) options.ttl = FAILED_PAGE_KEPT;
        return sections;
      },
    });
    return { page, game, queried };
  }

  let current: ReturnType<typeof open> | undefined;
  settings.onChange(() => (current = undefined));

  return async function sectionsOf(held: HeldCharacter, viewer: Viewer, callerId: string) {
    const { page, game, queried } = (current ??= open());
    const visible = page.sections.filter(({ staffOnly }) => viewer === 'staff' || !staffOnly);
    const sent = new Map(Object.entries<Row[]>(JSON.parse(held.sections ?? '{}')));
    const ingested = visible.filter(({ id }) => sent.has(id));
    // The game may have given a removed character's id to another.
    const sections = visible.filter(({ id, query }) => query && !sent.has(id) && !held.removedAt);

    const key = JSON.stringify([held.id, held.ownership, sections.map(({ id }) => id)]);
    const context = { sections, characterId: held.id, callerId };
    const [read, lists] = await Promise.all([
      sections.length > 0 ? queried.forceFetch(key, { context }) : [],
      game.names(ingested),
    ]);
    return visible.flatMap((section) => {
      const rows = sent.get(section.id);
      if (rows) return toSection(section, { rows, utcOffsetMs: 0 }, lists);
      return read.find(({ id }) => id === section.id) ?? [];
    });
  };
}
