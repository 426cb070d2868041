import { createHash } from 'node:crypto';

import { CRASH_RETENTION_DAYS, type CrashGroup } from '@rpg/contract/crashes';
import type { List } from '@rpg/contract/shapes';

import { DAY, toIso } from '../../core/clock';
import { toFlag } from '../../core/db/flag';
import { cursorOf, toPage } from '../../core/db/paging';
import type { Db, Tx } from '../../core/db/store';
import { deleteSurplus, insertReportOnce, selectGroups } from './queries';
import type { CrashReport } from './report';

const GROUPS_PER_PAGE = 20;
const REPORTS_KEPT = 10_000;

/** A library loads at another page on every launch, which leaves only an address's last digits. */
const withoutLoadAddresses = (stack: string) => stack.replace(/ 0x[0-9a-f]+(?=[0-9a-f]{3})/g, ' ');

export async function recordCrash({ db, now }: Tx, report: CrashReport): Promise<void> {
  const { appVersion, stack, fatal } = report;
  const groupKey = createHash('sha256')
    .update(`${appVersion}\n${withoutLoadAddresses(stack)}`)
    .digest('base64url');
  await insertReportOnce(db, { ...report, groupKey, fatal: toFlag(fatal), createdAt: now });
}

export async function crashGroups(db: Db, before?: string): Promise<List<CrashGroup>> {
  return toPage(
    await selectGroups(db, cursorOf(before), GROUPS_PER_PAGE + 1),
    GROUPS_PER_PAGE,
    (row) => ({
      ...row,
      key: row.groupKey,
      fatal: row.anyFatal === 1,
      firstAt: toIso(row.firstAt),
      lastAt: toIso(row.createdAt),
    }),
    ({ id }) => id,
  );
}

export const pruneCrashes = ({ db, now }: Tx): Promise<number> =>
  deleteSurplus(db, now - CRASH_RETENTION_DAYS * DAY, REPORTS_KEPT);
