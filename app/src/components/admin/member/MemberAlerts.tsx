import { msg, t } from '@lingui/core/macro';
import type { MemberDetails } from '@rpg/contract/admin';
import type { Mute } from '@rpg/contract/sanctions';
import { excerpt } from '@rpg/contract/text';
import type { User } from '@rpg/contract/user';

import { Notice } from '@/components/ui/Notice';
import { formatMoment } from '@/lib/format/time';
import { useMuteInForce } from '@/lib/moderation/queries';
import { liftMute, useModerationAction } from '@/lib/moderation/use-moderation-action';

const STATE_NOTES = {
  deactivated: msg`This account is no longer on the website, and cannot sign in.`,
  erased: msg`This account was erased. Only its chat messages and posts remain.`,
};

function MuteNotice({ mute, canAct }: { mute: Mute; canAct: boolean }) {
  const { onPress } = useModerationAction(liftMute(mute));
  const until = formatMoment(mute.until);
  return (
    <Notice
      tone="warning"
      icon="volume-mute-outline"
      title={t`Muted until ${until}`}
      message={excerpt(mute.reason)}
      action={canAct ? { label: t`Unmute`, onPress } : undefined}
    />
  );
}

function BanNotice({ user: { banUntil, banReason } }: { user: User }) {
  const until = formatMoment(banUntil);
  return (
    <Notice
      tone="danger"
      icon="ban-outline"
      title={banUntil ? t`Banned until ${until}` : t`Banned with no end date`}
      message={banReason ? excerpt(banReason) : t`No reason given`}
    />
  );
}

/** What keeps the member from taking part, whichever tab is open. */
export function MemberAlerts({ details: { user, state, canAct } }: { details: MemberDetails }) {
  const mute = useMuteInForce(user.id);
  return (
    <>
      {state !== 'active' && <Notice tone="neutral" message={t(STATE_NOTES[state])} />}
      {user.banned && <BanNotice user={user} />}
      {mute && <MuteNotice mute={mute} canAct={canAct} />}
    </>
  );
}
