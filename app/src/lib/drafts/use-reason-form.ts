import { TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { useState } from 'react';

import { useDraft } from './use-draft';
import { type Submission, useSubmitDraft } from './use-submit-draft';

/** A staff action that needs a reason. Like all staff data, its draft stays in memory. */
export function useReasonForm<Values extends { reason: string }>(
  name: string,
  blank: Values,
  submission: Submission<Values, void>,
) {
  const draft = useDraft(name, blank, { memoryOnly: true });
  const [tried, setTried] = useState(false);
  const { submit, sending, problem } = useSubmitDraft(draft, submission);
  const reasonError = textProblem(draft.values.reason, TEXT_LIMITS.reason);
  return {
    draft,
    sending,
    problem,
    reasonError: tried ? reasonError : null,
    send() {
      setTried(true);
      if (!reasonError) void submit();
    },
  };
}
