import type { CallInput } from '@rpg/contract/call';
import { changeChatbox, type ChatboxRules } from '@rpg/contract/chatboxes';
import { TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { useMutation } from '@tanstack/react-query';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { useDraft } from '../drafts/use-draft';
import { chatStates } from './chatboxes';

type Change = CallInput<typeof changeChatbox>['body'];

export function useRulesForm({ channel, notice }: ChatboxRules, onNoticeSaved: () => void) {
  const draft = useDraft(
    `chat-notice/${channel}`,
    { text: notice?.text ?? '' },
    { memoryOnly: true },
  );
  const problem = textProblem(draft.values.text, TEXT_LIMITS.chat);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (body: Change) => request(changeChatbox, { params: { channel }, body }),
    onSuccess(values, change) {
      chatStates.apply({ kind: 'settled', channel, values });
      if (change.notice === undefined) return;
      draft.discard();
      onNoticeSaved();
    },
    onError: (error, change): void => toastFailure(error, () => mutate(change)),
  });
  const saving = isPending ? variables : {};
  return { draft, problem, change: mutate, isPending, saving };
}
