import { t } from '@lingui/core/macro';
import { declineErasure, listFeedback } from '@rpg/contract/feedback';
import { TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { useState } from 'react';

import { request } from '../api/client';
import { useDraft } from '../drafts/use-draft';
import { useSubmitDraft } from '../drafts/use-submit-draft';
import { refreshCalls } from '../query/refresh';
import { showToast } from '../toast';

export function useDeclineForm(id: string, onDone: () => void) {
  const draft = useDraft(`decline:${id}`, { reason: '' }, { memoryOnly: true });
  const [tried, setTried] = useState(false);
  const { submit, sending, problem } = useSubmitDraft(draft, {
    async send({ reason }) {
      await request(declineErasure, { params: { id }, body: { reason } });
      showToast(t`Declined. The member is told why.`, { tone: 'success' });
      void refreshCalls(listFeedback);
    },
    onSent: onDone,
    inline: ['forbidden', 'not_found'],
  });
  const reasonError = textProblem(draft.values.reason, TEXT_LIMITS.reason);
  return {
    draft,
    sending,
    error: problem ?? (tried ? reasonError : null),
    send() {
      setTried(true);
      if (!reasonError) void submit();
    },
  };
}
