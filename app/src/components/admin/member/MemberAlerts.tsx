import type { MemberDetails } from '@rpg/contract/admin';
import type { Mute } from '@rpg/contract/sanctions';
import { excerpt } from '@rpg/contract/text';

import { Notice } from '@/components/ui/Notice';
import { formatMoment } from '@/lib/format/time';
import { useModerationRecord } from '@/lib/moderation/queries';
import { liftMute, useModerationAction } from '@/lib/moderation/use-moderation-action';

const STATE_NOTES = {
  deactivated: 'This account is no longer on the website, and cannot sign in.',
  erased: 'This account was erased. Only its public writing remains.',
};

function MuteNotice({ mute }: { mute: Mute }) {
  const { onPress } = useModerationAction(liftMute(mute));
  return (
    <Notice
      tone="warning"
      icon="volume-mute-outline"
      title={`Muted until ${formatMoment(mute.until)}`}
      message={excerpt(mute.reason)}
      action={{ label: 'Unmute', onPress }}
    />
  );
}

/** What keeps the member from taking part, whichever tab is open. */
export function MemberAlerts({ file: { user, state } }: { file: MemberDetails }) {
  const mute = useModerationRecord(user.id).data?.mutes.find(({ inForce }) => inForce);
  return (
    <>
      {state !== 'active' && <Notice tone="neutral" message={STATE_NOTES[state]} />}
      {user.banned && (
        <Notice
          tone="danger"
          icon="ban-outline"
          title={
            user.banUntil
              ? `Banned until ${formatMoment(user.banUntil)}`
              : 'Banned with no end date'
          }
          message={`${excerpt(user.banReason ?? 'No reason given.')}\nBans are changed on the website.`}
        />
      )}
      {mute && <MuteNotice mute={mute} />}
    </>
  );
}
