import type { Person } from '@rpg/contract/moderation';
import {
  listPushes,
  type PushAudience,
  type PushMessage,
  readPushAudience,
} from '@rpg/contract/pushes';
import { cleanText, TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { useDraft } from '../drafts/use-draft';
import { useSubmitDraft } from '../drafts/use-submit-draft';
import { pushGateway } from '../notifications/push-gateway';
import { callQuery } from '../query/options';
import { refreshCalls } from '../query/refresh';

interface PushValues {
  target: PushMessage['target'];
  memberId: string;
  memberName: string;
  title: string;
  body: string;
}

const problemsOf = ({ target, memberId, title, body }: PushValues) => ({
  member: target === 'user' && !memberId ? 'Choose a member first.' : null,
  title: textProblem(title, TEXT_LIMITS.pushTitle),
  body: textProblem(body, TEXT_LIMITS.pushBody),
});

async function send(values: PushValues & { clientKey: string }): Promise<void> {
  const target = values.target === 'global' ? 'global' : { userId: values.memberId };
  await pushGateway.send(target, cleanText(values.title), cleanText(values.body), values.clientKey);
  void refreshCalls(listPushes);
}

export function usePushForm(preset: Person | null, onSent: () => void) {
  const draft = useDraft<PushValues>(
    `push:${preset?.id ?? ''}`,
    {
      target: 'user',
      memberId: preset?.id ?? '',
      memberName: preset?.name ?? '',
      title: '',
      body: '',
    },
    { memoryOnly: true },
  );
  const { values } = draft;
  const { submit, sending, problem } = useSubmitDraft(draft, {
    send,
    onSent,
    inline: ['not_found'],
  });
  const [tried, setTried] = useState(false);
  const [toConfirm, setToConfirm] = useState<PushAudience | null>(null);

  const toOne = values.target === 'user' && values.memberId !== '';
  const memberReach = useQuery({
    ...callQuery(readPushAudience, { query: { userId: values.memberId } }),
    enabled: toOne,
  });
  const counting = useMutation({
    mutationFn: () => request(readPushAudience),
    onSuccess: setToConfirm,
    onError: (error): void => toastFailure(error, () => counting.mutate()),
  });

  const problems = problemsOf(values);
  return {
    values,
    edit: draft.edit,
    problems: tried ? { ...problems, member: problems.member ?? problem } : null,
    memberOptedOut: toOne && memberReach.data?.optedOut === 1,
    busy: sending || counting.isPending,
    /** A push to everyone waits here for `confirm`. */
    toConfirm,
    start() {
      setTried(true);
      if (Object.values(problems).some(Boolean)) return;
      if (values.target === 'global') counting.mutate();
      else void submit();
    },
    confirm() {
      setToConfirm(null);
      void submit();
    },
    cancel: () => setToConfirm(null),
  };
}

export type PushForm = ReturnType<typeof usePushForm>;
