import { t } from '@lingui/core/macro';
import { type ContactType, sendFeedback } from '@rpg/contract/feedback';
import { TEXT_LIMITS, textProblem } from '@rpg/contract/text';

import { request } from '../api/client';
import { useCheckedSend } from '../drafts/use-checked-send';
import { useDraft } from '../drafts/use-draft';
import { useSubmitDraft } from '../drafts/use-submit-draft';
import { showToast } from '../toast';
import { describeDevice } from './device-info';

const BLANK = { type: 'bug' as ContactType, subject: '', text: '', attachDevice: false };

export function useContactForm() {
  const draft = useDraft('contact', BLANK);
  const { submit, sending } = useSubmitDraft(draft, {
    send: ({ attachDevice, ...values }) =>
      request(sendFeedback, {
        body: { ...values, deviceInfo: attachDevice ? describeDevice() : null },
      }),
    onSent: () => showToast(t`Sent to the team. Thank you!`, { tone: 'success' }),
  });

  const { values } = draft;
  const problems = {
    subject: textProblem(values.subject, TEXT_LIMITS.feedbackSubject),
    text: textProblem(values.text, TEXT_LIMITS.feedbackText),
  };
  return { values, edit: draft.edit, sending, ...useCheckedSend(problems, submit) };
}

export type ContactForm = ReturnType<typeof useContactForm>;
