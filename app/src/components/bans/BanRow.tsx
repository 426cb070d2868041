import { t } from '@lingui/core/macro';
import type { AppBan } from '@rpg/contract/bans';
import { useState } from 'react';

import { CardRow } from '@/components/ui/CardRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconSquare } from '@/components/ui/IconSquare';
import { PillButton } from '@/components/ui/PillButton';
import { UserText } from '@/components/ui/UserText';
import { useLiftBan } from '@/lib/bans/writes';
import { formatMoment } from '@/lib/format/time';

function termsOf({ inForce, until }: AppBan): string {
  if (until === null) return inForce ? t`Banned for good` : t`Was banned for good`;
  const end = formatMoment(until);
  return inForce ? t`Banned until ${end}` : t`Was banned until ${end}`;
}

function historyOf({ by: { name }, createdAt, lifted }: AppBan): string {
  const given = formatMoment(createdAt);
  const history = t`By ${name}, ${given}`;
  if (!lifted) return history;
  const [lifter, ended] = [lifted.by.name, formatMoment(lifted.at)];
  return [history, t`Lifted by ${lifter}, ${ended}`].join('\n');
}

/** `named` is for a list of several members' bans, where each is a card of its own. */
export function BanRow({ ban, named }: { ban: AppBan; named?: boolean }) {
  const { lift, lifting } = useLiftBan(ban);
  const [asking, setAsking] = useState(false);
  const { name } = ban.member;
  return (
    <>
      <CardRow
        plain={!named}
        leading={<IconSquare icon="ban-outline" tone={ban.inForce ? 'danger' : 'neutral'} />}
        title={named ? name : termsOf(ban)}
        subtitle={named ? termsOf(ban) : null}
        meta={historyOf(ban)}
        trailing={
          ban.canLift && (
            <PillButton
              variant="quiet"
              label={t`Lift`}
              busy={lifting}
              onPress={() => setAsking(true)}
            />
          )
        }
      >
        <UserText variant="small" text={ban.reason} />
      </CardRow>
      <ConfirmDialog
        visible={asking}
        title={t`Lift the ban on ${name}?`}
        message={t`They can sign in again, unless the website bans them too.`}
        yesLabel={t`Lift the ban`}
        onYes={() => {
          setAsking(false);
          lift();
        }}
        onNo={() => setAsking(false)}
      />
    </>
  );
}
