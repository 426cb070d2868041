import { t } from '@lingui/core/macro';
import { can } from '@rpg/contract/groups';
import type { Person } from '@rpg/contract/moderation';
import {
  listPushes,
  PUSH_PERMISSIONS,
  type PushAudience,
  type PushMessage,
  readPushAudience,
} from '@rpg/contract/pushes';
import { cleanText, TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { useCheckedSend } from '../drafts/use-checked-send';
import { useDraft } from '../drafts/use-draft';
import { useSubmitDraft } from '../drafts/use-submit-draft';
import { pushGateway } from '../notifications/push-gateway';
import { callQuery } from '../query/options';
import { refreshCalls } from '../query/refresh';
import { useMe } from '../session/use-me';

interface PushValues {
  target: PushMessage['target'];
  memberId: string;
  memberName: string;
  title: string;
  body: string;
}

const problemsOf = ({ target, memberId, title, body }: PushValues) => ({
  member: target === 'user' && !memberId ? t`Choose a member first.` : null,
  title: textProblem(title, TEXT_LIMITS.pushTitle),
  body: textProblem(body, TEXT_LIMITS.pushBody),
});

async function send(values: PushValues & { clientKey: string }): Promise<void> {
  const target = values.target === 'global' ? 'global' : { userId: values.memberId };
  await pushGateway.send(target, cleanText(values.title), cleanText(values.body), values.clientKey);
  void refreshCalls(listPushes);
}

const TARGETS = ['user', 'global'] as const;

/** A form opened on a member stays addressed to them, so their draft can reach nobody else. */
export function usePushForm(preset: Person | null, onSent: () => void) {
  const me = useMe();
  const targets = preset
    ? (['user'] as const)
    : TARGETS.filter((target) => can(me, PUSH_PERMISSIONS[target]));
  const draft = useDraft<PushValues>(
    `push:${preset?.id ?? ''}`,
    {
      target: targets[0] ?? 'user',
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

  const { errors, send: start } = useCheckedSend(problemsOf(values), () =>
    values.target === 'global' ? counting.mutate() : submit(),
  );
  return {
    values,
    targets,
    choosesMember: !preset && values.target === 'user',
    edit: draft.edit,
    errors: { ...errors, member: errors.member ?? problem },
    memberOptedOut: toOne && memberReach.data?.optedOut === 1,
    busy: sending || counting.isPending,
    /** A push to everyone waits here for `confirm`. */
    toConfirm,
    start,
    confirm() {
      setToConfirm(null);
      void submit();
    },
    cancel: () => setToConfirm(null),
  };
}

export type PushForm = ReturnType<typeof usePushForm>;
