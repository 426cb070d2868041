import { LINK_NAMES, type LinkReport, type Overview, OVERVIEW_FIGURES } from '@rpg/contract/admin';
import { meets } from '@rpg/contract/groups';
import type { MemberFilter } from '@rpg/contract/search';

import { DAY, toIso, toIsoOrNull } from '../../core/clock';
import type { Db } from '../../core/db/store';
import { type LinkName, readLinkHealth } from '../../core/link-health';
import type { Services } from '../../core/services';
import type { Caller } from '../access/caller';
import { readSite } from '../bridge/bridge';
import { importProgress } from '../bridge/sync/rounds';
import { countVisibleReports } from '../moderation/reports/views';
import { countMembers, memberSet } from '../search/filters';
import { playerSamplesSince } from '../status/actions';
import { countCrashesSince, countNewFeedback } from './queries';

async function reportOn(db: Db, name: LinkName): Promise<LinkReport> {
  const { failing, lastSuccessAt, lastErrorAt, lastError } = await readLinkHealth(db, name);
  return {
    name,
    state: failing ? 'failing' : lastSuccessAt === null ? 'unused' : 'working',
    lastSuccessAt: toIsoOrNull(lastSuccessAt),
    lastErrorAt: toIsoOrNull(lastErrorAt),
    lastError,
    ...(name === 'bridge' && {
      imported: await importProgress(db),
      messages: (await readSite(db))?.messages,
    }),
  };
}

export async function overviewOf(
  { store: { db }, files, clock }: Services,
  caller: Caller,
): Promise<Overview> {
  const now = clock();
  const members = (filter: Exclude<MemberFilter, 'admins'>) =>
    countMembers(db, memberSet(db, filter, now));
  const figure = (name: keyof typeof OVERVIEW_FIGURES, count: () => Promise<number>) =>
    meets(caller.rights, OVERVIEW_FIGURES[name]) ? count() : null;
  const { fullAdmin } = caller.rights;
  return {
    now: toIso(now),
    online: await members('online'),
    muted: await figure('muted', () => members('muted')),
    adLocked: await figure('adLocked', () => members('adLocked')),
    openReports: await figure('openReports', () =>
      countVisibleReports(db, caller, { status: 'open' }, now),
    ),
    newFeedback: await figure('newFeedback', async () => (await countNewFeedback(db)).count),
    recentCrashes: await figure(
      'recentCrashes',
      async () => (await countCrashesSince(db, now - DAY)).count,
    ),
    players: await playerSamplesSince(db, now - DAY),
    links: fullAdmin ? await Promise.all(LINK_NAMES.map((name) => reportOn(db, name))) : [],
    badEdits: fullAdmin ? files.problems() : [],
  };
}
