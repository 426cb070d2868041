import { t } from '@lingui/core/macro';
import { readMemberDetails } from '@rpg/contract/admin';
import { type AppBan, banMember, liftBan, listAppBans, listBansInForce } from '@rpg/contract/bans';
import { searchMembers } from '@rpg/contract/search';
import { TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { useDraft } from '../drafts/use-draft';
import { useSubmitDraft } from '../drafts/use-submit-draft';
import { refreshCalls } from '../query/refresh';
import { showToast } from '../toast';

export const MINUTES_PER_DAY = 24 * 60;

const BLANK: { minutes: number | null; reason: string } = { minutes: MINUTES_PER_DAY, reason: '' };

/** After a failure too: the answer may have been lost, or someone else may have acted first. */
const refreshBans = () =>
  void refreshCalls(listAppBans, listBansInForce, readMemberDetails, searchMembers);

export function useBanForm(id: string, onBanned: () => void) {
  const draft = useDraft(`ban:${id}`, BLANK, { memoryOnly: true });
  const [tried, setTried] = useState(false);
  const { submit, sending, problem } = useSubmitDraft(draft, {
    async send(body) {
      const ban = await request(banMember, { params: { id }, body }).finally(refreshBans);
      const { name } = ban.member;
      showToast(t`${name} is banned from the app.`, { tone: 'success' });
    },
    onSent: onBanned,
    inline: ['invalid', 'not_found', 'conflict', 'forbidden'],
  });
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

export function useLiftBan({ id, member: { name } }: AppBan) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => request(liftBan, { params: { id } }),
    onSuccess: () => showToast(t`The app’s ban on ${name} is lifted.`, { tone: 'success' }),
    onSettled: refreshBans,
  });
  const lift = (): void => mutate(undefined, { onError: (error) => toastFailure(error, lift) });
  return { lift, lifting: isPending };
}
