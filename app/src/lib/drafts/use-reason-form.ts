import { TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { useEffect, useEffectEvent } from 'react';

import { useCheckedSend } from './use-checked-send';
import { type Draft, useDraft } from './use-draft';
import { type Submission, useSubmitDraft } from './use-submit-draft';

/** A staff action's sheet. `reason` is checked where the action gives one. */
export function useStaffForm<Values extends object>(
  draft: Draft<Values>,
  submission: Submission<Values, void>,
  reason?: string,
) {
  // An action whose answer was lost may have been undone since, and its key would not repeat it.
  const startOver = useEffectEvent(draft.startOver);
  useEffect(() => startOver(), []);

  const { submit, sending, problem } = useSubmitDraft(draft, submission);
  const problems = {
    reason: reason === undefined ? null : textProblem(reason, TEXT_LIMITS.reason),
  };
  const { errors, send } = useCheckedSend(problems, submit);
  return { sending, problem, reasonError: errors.reason, send };
}

/** A staff action that needs a reason. Like all staff data, its draft stays in memory. */
export function useReasonForm<Values extends { reason: string }>(
  name: string,
  blank: Values,
  submission: Submission<Values, void>,
) {
  const draft = useDraft(name, blank, { memoryOnly: true });
  return { draft, ...useStaffForm(draft, submission, draft.values.reason) };
}
