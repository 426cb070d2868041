import { type Mute, muteLength, type Sweep } from '@rpg/contract/sanctions';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { CardRow } from '@/components/ui/CardRow';
import { IconSquare } from '@/components/ui/IconSquare';
import { formatMoment } from '@/lib/format/time';
import { countOf, HIDING_WORDS } from '@/lib/moderation/labels';
import { liftMute, undoSweep } from '@/lib/moderation/use-deed';

import { DeedButton } from './DeedButton';

function history({ by, createdAt, revoked }: Mute | Sweep): string {
  const given = `By ${by.name}, ${formatMoment(createdAt)}`;
  return revoked ? `${given}\nUndone by ${revoked.by.name}, ${formatMoment(revoked.at)}` : given;
}

export function SanctionRow({ sanction }: { sanction: Mute | Sweep }) {
  if ('until' in sanction) {
    const { inForce, until, reason, createdAt } = sanction;
    return (
      <CardRow
        plain
        leading={<IconSquare icon="volume-mute-outline" tone={inForce ? 'warning' : 'neutral'} />}
        title={`${inForce ? 'Muted' : 'Was muted'} for ${muteLength(differenceInMinutes(until, createdAt))}`}
        subtitle={reason}
        meta={history(sanction)}
        trailing={inForce && <DeedButton label="Unmute" deed={liftMute(sanction)} />}
      />
    );
  }
  const { kind, count, revoked } = sanction;
  return (
    <CardRow
      plain
      leading={<IconSquare icon="albums-outline" tone={revoked ? 'neutral' : 'danger'} />}
      title={`${countOf(count, kind)} ${HIDING_WORDS[kind].hidden.toLowerCase()}`}
      meta={history(sanction)}
      trailing={!revoked && <DeedButton label="Undo" deed={undoSweep(sanction)} />}
    />
  );
}
