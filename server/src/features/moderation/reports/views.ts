import type { ParsedInput } from '@rpg/contract/call';
import { mayActOn } from '@rpg/contract/groups';
import {
  isPublicKind,
  type listReports,
  type Report,
  reportNotFound,
  type ReportStatus,
} from '@rpg/contract/reports';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../../core/clock';
import { cursorOf, toPage } from '../../../core/db/paging';
import type { Db } from '../../../core/db/store';
import type { ReportRow } from '../../../core/db/tables/moderation';
import { found } from '../../../core/refusal';
import type { Caller } from '../../access/caller';
import { rightsOf } from '../../access/rights';
import { selectUnerasedMember } from '../../accounts/queries';
import { type People, peopleOf } from '../../audit/people';
import { mayMute } from '../authority';
import { readMute, readBulkRemoval } from '../sanctions/views';
import { toContent } from '../content/actions';
import { selectContent } from '../content/queries';
import * as queries from './queries';
import { reportScopeOf } from './visibility';

const PAGE_SIZE = 20;

async function contentOf(
  db: Db,
  viewer: Caller,
  { kind, subjectId }: ReportRow,
): Promise<Report['content']> {
  if (!isPublicKind(kind)) return null;
  const row = await selectContent(db, viewer, kind, Number(subjectId));
  return row ? toContent(kind, row) : null;
}

async function outcomeOf(
  db: Db,
  row: ReportRow,
  person: People,
  now: number,
): Promise<Report['closed']> {
  const { closedBy, closedAt, muteId, bulkRemovalId } = row;
  if (closedBy === null || closedAt === null) return null;
  return {
    by: person(closedBy),
    at: toIso(closedAt),
    mute: muteId === null ? null : await readMute(db, muteId, now),
    bulkRemoval: bulkRemovalId === null ? null : await readBulkRemoval(db, bulkRemovalId),
  };
}

async function toReport(db: Db, viewer: Caller, row: ReportRow, now: number): Promise<Report> {
  const reports = await queries.selectFilings(db, { reportId: row.id });
  const author = await selectUnerasedMember(db, row.authorId);
  const person = await peopleOf(db, [
    row.authorId,
    row.closedBy,
    ...reports.map(({ reporterId }) => reporterId),
  ]);
  const rights = await rightsOf(db, viewer.groupSettings, row.authorId);
  // A note or a private message would give the reporter away as surely as their name.
  const isOwn = row.authorId === viewer.id;
  const mutedUntil = author?.mutedUntil ?? 0;
  return {
    id: String(row.id),
    subject: { kind: row.kind, id: row.subjectId },
    canAct: mayActOn(viewer.rights, rights),
    author: {
      ...person(row.authorId),
      canBeMuted: author !== undefined && mayMute(viewer, author.id, rights),
      mutedUntil: mutedUntil > now ? toIso(mutedUntil) : null,
    },
    content: await contentOf(db, viewer, row),
    reporterCount: (await queries.countReporters(db, { reportId: row.id }))!.count,
    reports: reports.map(({ id, reporterId, reason, note, text, createdAt }) => ({
      id: String(id),
      by: isOwn ? null : person(reporterId),
      reason,
      note: isOwn ? null : note,
      text: isOwn && row.kind === 'pm' ? '' : text,
      createdAt: toIso(createdAt),
    })),
    closed: await outcomeOf(db, row, person, now),
  };
}

export const findReport = async (
  db: Db,
  viewer: Caller,
  id: number,
  now: number,
): Promise<ReportRow> =>
  found(await queries.selectReport(db, await reportScopeOf(db, viewer, now), id), reportNotFound);

export const readReport = async (
  db: Db,
  viewer: Caller,
  id: number,
  now: number,
): Promise<Report> => toReport(db, viewer, await findReport(db, viewer, id, now), now);

export const countVisibleReports = async (
  db: Db,
  viewer: Caller,
  { status, authorId }: { status: ReportStatus; authorId?: string },
  now: number,
): Promise<number> =>
  queries.countReports(db, await reportScopeOf(db, viewer, now), status, authorId);

export async function readReports(
  db: Db,
  viewer: Caller,
  { status, authorId, before }: ParsedInput<typeof listReports>['query'],
  now: number,
): Promise<List<Report>> {
  const rows = await queries.selectReports(db, await reportScopeOf(db, viewer, now), {
    status,
    authorId,
    before: cursorOf(before),
    limit: PAGE_SIZE + 1,
  });
  const { items, next } = toPage(
    rows,
    PAGE_SIZE,
    (row) => toReport(db, viewer, row, now),
    ({ closing, id }) => closing ?? id,
  );
  return { items: await Promise.all(items), next };
}
