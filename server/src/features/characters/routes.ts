import { listAllSections, listSections } from '@rpg/contract/character-sections';
import { ingestCharacters } from '@rpg/contract/character-records';
import {
  listCharacterHistory,
  listCharacters,
  listWholeCharacterHistory,
  readCharacter,
  readCharacterAdminView,
  readCharacterSummary,
  readMovers,
} from '@rpg/contract/characters';

import { MINUTE, toIso } from '../../core/clock';
import { wholeList } from '../../core/db/paging';
import { recordLinkResult } from '../../core/link-health';
import type { Feature } from '../access/api';
import { parseAsOf } from '../access/ingest';
import { applyCharacters, charactersOf, openCharacter } from './actions';
import { deleteExpiredPoints } from './feed/queries';
import { largestMoves, reviewDueMoves } from './movers/actions';
import { createSectionReader } from './sections/actions';
import { adminViewOf, historyPage, summaryOf, toCharacter } from './views';

export const characterRoutes: Feature = (api, services) => {
  const { clock, jobs, store } = services;
  const { db } = store;
  const sectionsOf = createSectionReader(services);

  jobs.prune('character history', (tx) => deleteExpiredPoints(tx.db, tx.now));
  jobs.every('review gains and losses', MINUTE, (stopping) => reviewDueMoves(store, stopping));

  api.http(ingestCharacters, async ({ body }) => {
    const asOf = parseAsOf(body.asOf, clock());
    const result = await applyCharacters(services, { ...body, source: 'ingest', asOf });
    const allRefused = result.accepted + result.stale === 0 && result.refused[0];
    const problem = allRefused ? `Every record was refused. ${allRefused.message}` : null;
    await store.write((tx) => recordLinkResult(tx, 'characters', problem));
    return result;
  });

  api.http(listCharacters, async ({ caller }) => wholeList(await charactersOf(db, caller.id)));

  api.http(readCharacter, async ({ caller, params }) => {
    const { held } = await openCharacter(db, params.id, caller, ['owner', 'staff']);
    return toCharacter(held);
  });

  api.http(listCharacterHistory, async ({ caller, params, query }) => {
    const { held, viewer } = await openCharacter(db, params.id, caller, ['owner', 'staff']);
    return historyPage(db, held, viewer, query.before);
  });

  // The phone keeps this answer on its disk, so not even an admin gets another member's.
  api.http(readCharacterSummary, async ({ caller, params }) => {
    const { held } = await openCharacter(db, params.id, caller, ['owner']);
    return summaryOf(db, held, clock());
  });

  api.http(readCharacterAdminView, async ({ caller, params }) => {
    const { held } = await openCharacter(db, params.id, caller, ['staff']);
    return adminViewOf(db, held, clock());
  });

  api.http(listWholeCharacterHistory, async ({ caller, params, query }) => {
    const { held, viewer } = await openCharacter(db, params.id, caller, ['staff']);
    return historyPage(db, held, viewer, query.before);
  });

  api.http(listSections, async ({ caller, params }) => {
    const { held, viewer } = await openCharacter(db, params.id, caller, ['owner']);
    return wholeList(await sectionsOf(held, viewer, caller.id));
  });

  api.http(listAllSections, async ({ caller, params }) => {
    const { held, viewer } = await openCharacter(db, params.id, caller, ['staff']);
    return wholeList(await sectionsOf(held, viewer, caller.id));
  });

  api.http(readMovers, async ({ query }) => {
    const now = clock();
    return { now: toIso(now), ...(await largestMoves(db, query.window, now)) };
  });
};
