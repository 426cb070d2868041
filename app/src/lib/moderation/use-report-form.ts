import { t } from '@lingui/core/macro';
import { fileReport, type ReportReason, type ReportSubject } from '@rpg/contract/reports';
import { TEXT_LIMITS, textProblem } from '@rpg/contract/text';

import { request } from '../api/client';
import { useCheckedSend } from '../drafts/use-checked-send';
import { useDraft } from '../drafts/use-draft';
import { useSubmitDraft } from '../drafts/use-submit-draft';
import { showToast } from '../toast';

const BLANK = { reason: null as ReportReason | null, note: '' };

function noteProblem({ reason, note }: typeof BLANK): string | null {
  if (note.trim() !== '') return textProblem(note, TEXT_LIMITS.reason);
  return reason === 'other' ? t`Say what is wrong.` : null;
}

export function useReportForm(subject: ReportSubject, onSent: () => void) {
  const draft = useDraft(`report:${subject.kind}:${subject.id}`, BLANK);
  const { submit, sending, problem } = useSubmitDraft(draft, {
    send: ({ reason, note, clientKey }) =>
      request(fileReport, {
        body: { subject, reason: reason ?? 'other', note: note.trim() || undefined, clientKey },
      }),
    onSent() {
      onSent();
      showToast(t`Report sent. You will hear when the staff have dealt with it.`, {
        tone: 'success',
      });
    },
    inline: ['invalid', 'not_found', 'rate_limited'],
  });
  const { errors, send } = useCheckedSend({ note: noteProblem(draft.values) }, submit);
  return { draft, sending, problem, noteError: errors.note, send };
}
