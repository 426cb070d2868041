import { msg, t } from '@lingui/core/macro';
import type { MemberDetails, ObservedBan } from '@rpg/contract/admin';
import { isolate } from '@rpg/contract/bidi';

import { IdentityCard } from '@/components/account/IdentityCard';
import { MemberAdLock } from '@/components/ads/MemberAdLock';
import { MemberBans } from '@/components/bans/MemberBans';
import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { formatMoment } from '@/lib/format/time';
import { useCan } from '@/lib/session/use-me';

const BAN_STATES = { inForce: msg`In force`, expired: msg`Expired`, lifted: msg`Ended` };

function ObservedBanRow({ ban }: { ban: ObservedBan }) {
  const until = formatMoment(ban.until);
  const seen = formatMoment(ban.seenAt);
  const lifted = formatMoment(ban.liftedAt);
  const history = [t`First seen ${seen}`, ban.state === 'lifted' && t`Lifted or changed ${lifted}`];
  return (
    <CardRow
      plain
      title={ban.until ? t`Until ${until}` : t`No end date`}
      subtitle={ban.reason ?? t`No reason given`}
      meta={history.filter(Boolean).join('\n')}
      trailing={
        <Badge
          label={t(BAN_STATES[ban.state])}
          tone={ban.state === 'inForce' ? 'danger' : 'neutral'}
        />
      }
    />
  );
}

export function MemberProfile({ details }: { details: MemberDetails }) {
  const { user, groups, formerNames, bans } = details;
  const managesAds = useCan('ads') && details.state !== 'erased';
  return (
    <>
      <IdentityCard user={user} groups={groups} />
      {formerNames.length > 0 && (
        <Panel rows>
          <DetailRow
            icon="swap-horizontal-outline"
            label={t`Formerly`}
            value={formerNames.map(isolate).join(', ')}
          />
        </Panel>
      )}
      <MemberBans member={{ id: user.id, name: user.username }} />
      <SectionTitle title={t`Bans observed`} />
      <Panel rows>
        {bans.length === 0 && (
          <DetailRow
            icon="shield-checkmark-outline"
            label={t`None seen`}
            hint={t`Bans that ended before this server first saw the account are not known.`}
          />
        )}
        {bans.map((ban) => (
          <ObservedBanRow key={ban.id} ban={ban} />
        ))}
      </Panel>
      {managesAds && <MemberAdLock userId={user.id} />}
    </>
  );
}
