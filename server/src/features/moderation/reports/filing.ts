import type { ParsedInput } from '@rpg/contract/call';
import type { fileReport, ReportSubject } from '@rpg/contract/reports';

import type { Db, Tx } from '../../../core/db/store';
import { found, Refusal } from '../../../core/refusal';
import type { Caller } from '../../access/caller';
import { tellAdmins } from '../announce';
import { selectMember } from '../sanctions/queries';
import { selectContent } from '../content/queries';
import * as queries from './queries';

type Complaint = Omit<ParsedInput<typeof fileReport>['body'], 'clientKey'>;

/** The subject's author and text now, if it is something that the reporter can see. */
async function evidenceOf(db: Db, { kind, id }: ReportSubject, reporter: Caller) {
  if (kind === 'member') {
    const member = await selectMember(db, id);
    return member && { authorId: member.id, text: member.username };
  }
  if (kind === 'pm') return queries.selectReceivedMessage(db, Number(id), reporter.id);
  const row = await selectContent(db, reporter, kind, Number(id));
  // The title belongs to the opening post, and is hidden with it.
  return row && row.firstPostId === row.id ? { ...row, text: `${row.title}\n\n${row.text}` } : row;
}

/** Returns the id of the report that the report joined. */
export async function recordReport(
  tx: Tx,
  reporter: Caller,
  complaint: Complaint,
): Promise<{ id: string }> {
  const { db, now } = tx;
  const reporterId = reporter.id;
  const { subject, reason, note = null } = complaint;
  const { authorId, text } = found(
    await evidenceOf(db, subject, reporter),
    'What you are reporting',
  );
  if (authorId === reporterId) throw new Refusal('invalid', 'You cannot report yourself.');

  const reportId = await queries.openReportFor(db, subject, authorId);
  const report = { reportId, reporterId, reason, note, text, createdAt: now };
  const saysNothingNew = (await queries.selectOwnFilings(db, report)).some(
    (earlier) => earlier.reason === reason && earlier.note === note && earlier.text === text,
  );
  if (!saysNothingNew) {
    await queries.insertFiling(db, report);
    tellAdmins(tx);
  }
  return { id: String(reportId) };
}
