import type { LinkReport, Overview } from '@rpg/contract/admin';
import type { MemberFilter } from '@rpg/contract/search';

import { DAY, toIso, toIsoOrNull } from '../../core/clock';
import type { Db } from '../../core/db/store';
import { LINK_NAMES, type LinkName, readLinkHealth } from '../../core/link-health';
import type { Services } from '../../core/services';
import { countReports } from '../moderation/reports/queries';
import { countMembers, memberSet } from '../search/queries';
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
  };
}

export async function overviewOf({ store: { db }, files, clock }: Services): Promise<Overview> {
  const now = clock();
  const members = (filter: MemberFilter) => countMembers(db, memberSet(db, filter, now));
  return {
    now: toIso(now),
    online: await members('online'),
    muted: await members('muted'),
    adLocked: await members('adLocked'),
    openReports: await countReports(db, 'open'),
    newFeedback: (await countNewFeedback(db)).count,
    recentCrashes: (await countCrashesSince(db, now - DAY)).count,
    players: await playerSamplesSince(db, now - DAY),
    links: await Promise.all(LINK_NAMES.map((name) => reportOn(db, name))),
    badEdits: files.problems(),
  };
}
