import type { ParsedInput } from '@rpg/contract/call';
import {
  type fileReport,
  reportingYourself,
  type ReportSubject,
  subjectNotFound,
} from '@rpg/contract/reports';

import type { Db, Tx } from '../../../core/db/store';
import { found, Refusal } from '../../../core/refusal';
import { createOnce } from '../../access/actions';
import type { Caller } from '../../access/caller';
import { selectUnerasedMember } from '../../accounts/queries';
import { selectContent } from '../content/queries';
import * as queries from './queries';
import { announceReport } from './visibility';

type Filing = Omit<ParsedInput<typeof fileReport>['body'], 'clientKey'>;

/** The subject's author and text now, if it is something that the reporter can see. */
async function evidenceOf(db: Db, { kind, id }: ReportSubject, reporter: Caller) {
  if (kind === 'member') {
    const member = await selectUnerasedMember(db, id);
    return member && { authorId: member.id, text: member.username };
  }
  if (kind === 'pm') return queries.selectReceivedMessage(db, Number(id), reporter.id);
  const row = await selectContent(db, reporter, kind, Number(id));
  // The title belongs to the opening post, and is hidden with it.
  return row && row.firstPostId === row.id ? { ...row, text: `${row.title}\n\n${row.text}` } : row;
}

/** Returns the id of the report that the filing joined. */
async function recordReport(tx: Tx, reporter: Caller, given: Filing): Promise<{ id: string }> {
  const { db, now } = tx;
  const reporterId = reporter.id;
  const { subject, reason, note = null } = given;
  const evidence = found(await evidenceOf(db, subject, reporter), subjectNotFound);
  const { authorId, text } = evidence;
  if (authorId === reporterId) throw new Refusal('invalid', reportingYourself());

  const { id: reportId } =
    (await queries.selectOpenReport(db, subject)) ??
    (await queries.insertReport(db, subject, evidence));
  const filing = { reportId, reporterId, reason, note, text, createdAt: now };
  const saysNothingNew = (await queries.selectOwnFilings(db, filing)).some(
    (earlier) => earlier.reason === reason && earlier.note === note && earlier.text === text,
  );
  if (!saysNothingNew) {
    await queries.insertFiling(db, filing);
    await announceReport(tx, reporter, authorId);
  }
  return { id: String(reportId) };
}

export const fileOnce = (
  tx: Tx,
  reporter: Caller,
  { clientKey, ...filing }: Filing & { clientKey: string },
) =>
  createOnce(
    tx,
    { authorId: reporter.id, clientKey, content: ['report', filing] },
    () => recordReport(tx, reporter, filing),
    async (id) => ({ id: String(id) }),
  );
