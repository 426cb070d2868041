import type { ParsedInput } from '@rpg/contract/call';
import { isPublicKind, type listCases, type ReportCase } from '@rpg/contract/reports';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../../core/clock';
import { cursorOf, toPage } from '../../../core/db/paging';
import type { Db } from '../../../core/db/store';
import type { CaseRow } from '../../../core/db/tables/moderation';
import { found } from '../../../core/refusal';
import { type People, peopleOf } from '../../audit/people';
import { selectMember } from '../sanctions/queries';
import { readMute, readSweep } from '../sanctions/views';
import { toWriting } from '../writings/actions';
import { selectWriting } from '../writings/queries';
import * as queries from './queries';

const PAGE_SIZE = 20;

async function writingOf(db: Db, { kind, subjectId }: CaseRow): Promise<ReportCase['writing']> {
  if (!isPublicKind(kind)) return null;
  const row = await selectWriting(db, kind, Number(subjectId));
  return row ? toWriting(kind, row) : null;
}

async function outcomeOf(
  db: Db,
  row: CaseRow,
  person: People,
  now: number,
): Promise<ReportCase['closed']> {
  const { closedBy, closedAt, muteId, sweepId } = row;
  if (closedBy === null || closedAt === null) return null;
  return {
    by: person(closedBy),
    at: toIso(closedAt),
    mute: muteId === null ? null : await readMute(db, muteId, now),
    sweep: sweepId === null ? null : await readSweep(db, sweepId),
  };
}

async function toCase(db: Db, row: CaseRow, now: number): Promise<ReportCase> {
  const reports = await queries.selectReports(db, row.id);
  const author = await selectMember(db, row.authorId);
  const person = await peopleOf(db, [
    row.authorId,
    row.closedBy,
    ...reports.map(({ reporterId }) => reporterId),
  ]);
  const mutedUntil = author?.mutedUntil ?? 0;
  return {
    id: String(row.id),
    subject: { kind: row.kind, id: row.subjectId },
    author: {
      ...person(row.authorId),
      canBeMuted: author?.role === 'player',
      mutedUntil: mutedUntil > now ? toIso(mutedUntil) : null,
    },
    writing: await writingOf(db, row),
    reporterCount: await queries.countReporters(db, row.id),
    reports: reports.map(({ id, reporterId, reason, note, text, createdAt }) => ({
      id: String(id),
      by: person(reporterId),
      reason,
      note,
      text,
      createdAt: toIso(createdAt),
    })),
    closed: await outcomeOf(db, row, person, now),
  };
}

export const readCase = async (db: Db, id: number, now: number): Promise<ReportCase> =>
  toCase(db, found(await queries.selectCase(db, id), 'The report'), now);

export async function readCases(
  db: Db,
  { status, authorId, before }: ParsedInput<typeof listCases>['query'],
  now: number,
): Promise<List<ReportCase>> {
  const rows = await queries.selectCases(db, {
    status,
    authorId,
    before: cursorOf(before),
    limit: PAGE_SIZE + 1,
  });
  const { items, next } = toPage(
    rows,
    PAGE_SIZE,
    (row) => toCase(db, row, now),
    ({ closing, id }) => closing ?? id,
  );
  return { items: await Promise.all(items), next };
}
