import { t } from '@lingui/core/macro';
import type { Person } from '@rpg/contract/moderation';
import type { BulkRemoval, Mute } from '@rpg/contract/sanctions';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { CardRow } from '@/components/ui/CardRow';
import { IconSquare } from '@/components/ui/IconSquare';
import { formatMoment } from '@/lib/format/time';
import { formatMuteLength, wordsFor } from '@/lib/moderation/labels';
import { liftMute, undoBulkRemoval } from '@/lib/moderation/use-moderation-action';

import { ModerationButton } from './ModerationButton';

const givenLine = ({ name }: Person, moment: string) => t`By ${name}, ${moment}`;

function history(sanction: Mute | BulkRemoval): string {
  const given = givenLine(sanction.by, formatMoment(sanction.createdAt));
  if (!sanction.revoked) return given;
  const [name, moment] = [sanction.revoked.by.name, formatMoment(sanction.revoked.at)];
  const replaced = 'replaced' in sanction && sanction.replaced;
  const ending = replaced
    ? t`Replaced by a mute from ${name}, ${moment}`
    : t`Undone by ${name}, ${moment}`;
  return `${given}\n${ending}`;
}

export function SanctionRow({
  sanction,
  canAct,
}: {
  sanction: Mute | BulkRemoval;
  canAct: boolean;
}) {
  if ('until' in sanction) {
    const { inForce, until, reason, createdAt } = sanction;
    const length = formatMuteLength(differenceInMinutes(until, createdAt));
    return (
      <CardRow
        plain
        leading={<IconSquare icon="volume-mute-outline" tone={inForce ? 'warning' : 'neutral'} />}
        title={inForce ? t`Muted for ${length}` : t`Was muted for ${length}`}
        subtitle={reason}
        meta={history(sanction)}
        trailing={
          canAct && inForce && <ModerationButton label={t`Unmute`} action={liftMute(sanction)} />
        }
      />
    );
  }
  const { kind, count, revoked } = sanction;
  return (
    <CardRow
      plain
      leading={<IconSquare icon="layers-outline" tone={revoked ? 'neutral' : 'danger'} />}
      title={wordsFor(kind).hiddenCount(count)}
      meta={history(sanction)}
      trailing={
        canAct &&
        !revoked && <ModerationButton label={t`Undo`} action={undoBulkRemoval(sanction)} />
      }
    />
  );
}
