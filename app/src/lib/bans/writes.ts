import { t } from '@lingui/core/macro';
import { readMemberDetails } from '@rpg/contract/admin';
import { type AppBan, banMember, liftBan, listAppBans, listBansInForce } from '@rpg/contract/bans';
import { searchMembers } from '@rpg/contract/search';
import { useMutation } from '@tanstack/react-query';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { useReasonForm } from '../drafts/use-reason-form';
import { refreshCalls } from '../query/refresh';
import { showToast } from '../toast';

export const MINUTES_PER_DAY = 24 * 60;

const BLANK: { minutes: number | null; reason: string } = { minutes: MINUTES_PER_DAY, reason: '' };

/** After a failure too: the answer may have been lost, or someone else may have acted first. */
const refreshBans = () =>
  void refreshCalls(listAppBans, listBansInForce, readMemberDetails, searchMembers);

export const useBanForm = (id: string, onBanned: () => void) =>
  useReasonForm(`ban:${id}`, BLANK, {
    async send(body) {
      const ban = await request(banMember, { params: { id }, body }).finally(refreshBans);
      const { name } = ban.member;
      showToast(t`${name} is banned from the app.`, { tone: 'success' });
    },
    onSent: onBanned,
    inline: ['invalid', 'not_found', 'conflict', 'forbidden'],
  });

export function useLiftBan({ id, member: { name } }: AppBan) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => request(liftBan, { params: { id } }),
    onSuccess: () => showToast(t`The app’s ban on ${name} is lifted.`, { tone: 'success' }),
    onError: (error): void => toastFailure(error, () => mutate()),
    onSettled: refreshBans,
  });
  return { lift: () => mutate(), lifting: isPending };
}
