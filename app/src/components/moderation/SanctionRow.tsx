import { type Mute, muteLength, type BulkRemoval } from '@rpg/contract/sanctions';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { CardRow } from '@/components/ui/CardRow';
import { IconSquare } from '@/components/ui/IconSquare';
import { formatMoment } from '@/lib/format/time';
import { countOf, HIDING_WORDS } from '@/lib/moderation/labels';
import { liftMute, undoBulkRemoval } from '@/lib/moderation/use-moderation-action';

import { ModerationButton } from './ModerationButton';

function history({ by, createdAt, revoked }: Mute | BulkRemoval): string {
  const given = `By ${by.name}, ${formatMoment(createdAt)}`;
  return revoked ? `${given}\nUndone by ${revoked.by.name}, ${formatMoment(revoked.at)}` : given;
}

export function SanctionRow({ sanction }: { sanction: Mute | BulkRemoval }) {
  if ('until' in sanction) {
    const { inForce, until, reason, createdAt } = sanction;
    return (
      <CardRow
        plain
        leading={<IconSquare icon="volume-mute-outline" tone={inForce ? 'warning' : 'neutral'} />}
        title={`${inForce ? 'Muted' : 'Was muted'} for ${muteLength(differenceInMinutes(until, createdAt))}`}
        subtitle={reason}
        meta={history(sanction)}
        trailing={inForce && <ModerationButton label="Unmute" action={liftMute(sanction)} />}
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
      trailing={!revoked && <ModerationButton label="Undo" action={undoBulkRemoval(sanction)} />}
    />
  );
}
