import type { MemberDetails, ObservedBan } from '@rpg/contract/admin';

import { IdentityCard } from '@/components/account/IdentityCard';
import { MemberAdLock } from '@/components/ads/MemberAdLock';
import { MemberBans } from '@/components/bans/MemberBans';
import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { formatMoment } from '@/lib/format/time';

const BAN_STATES = {
  inForce: { label: 'In force', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
  lifted: { label: 'Ended', tone: 'neutral' },
} as const;

function banHistory({ seenAt, state, liftedAt }: ObservedBan): string {
  const seen = `First seen ${formatMoment(seenAt)}`;
  return state === 'lifted' ? `${seen}\nLifted or changed ${formatMoment(liftedAt)}` : seen;
}

export function MemberProfile({ file: { user, formerNames, bans } }: { file: MemberDetails }) {
  return (
    <>
      <IdentityCard user={user} />
      {formerNames.length > 0 && (
        <Panel rows>
          <DetailRow
            icon="swap-horizontal-outline"
            label="Formerly"
            value={formerNames.join(', ')}
          />
        </Panel>
      )}
      <MemberBans member={{ id: user.id, name: user.username }} />
      <SectionTitle title="Bans observed" />
      <Panel rows>
        {bans.length === 0 && (
          <DetailRow
            icon="shield-checkmark-outline"
            label="None seen"
            hint="Bans that ended before this server first saw the account are not known."
          />
        )}
        {bans.map((ban) => (
          <CardRow
            key={ban.id}
            plain
            title={ban.until ? `Until ${formatMoment(ban.until)}` : 'No end date'}
            subtitle={ban.reason ?? 'No reason given'}
            meta={banHistory(ban)}
            trailing={<Badge {...BAN_STATES[ban.state]} />}
          />
        ))}
      </Panel>
      <MemberAdLock userId={user.id} />
    </>
  );
}
