import { t } from '@lingui/core/macro';
import type { ServerStatus } from '@rpg/contract/status';

import { formatAsOf } from '@/lib/format/time';
import type { Tone } from '@/theme/palette';

export interface StatusView {
  label: string;
  tone: Tone;
  /** Why the figures are not current, and how old they are. Null while they are current. */
  note: string | null;
}

interface Reach {
  phoneOnline: boolean;
  refreshFailed: boolean;
}

/** Tells apart a phone that is offline, a game server that is down and a lack of answers. */
export function statusView(status: ServerStatus, reach: Reach, now: number): StatusView {
  if (status.fetchedAt === null) {
    return { label: t`Unknown`, tone: 'neutral', note: t`The game server has not reported yet.` };
  }
  const label = status.online ? t`Online` : t`Offline`;
  const asOf = formatAsOf(status.fetchedAt, now);
  if (!reach.phoneOnline) {
    return { label, tone: 'neutral', note: t`You are offline. Shown ${asOf}.` };
  }
  if (reach.refreshFailed) {
    return { label, tone: 'neutral', note: t`Could not refresh. Shown ${asOf}.` };
  }
  if (status.stale) {
    return {
      label: t`No recent answer`,
      tone: 'warning',
      note: status.online ? t`Online ${asOf}.` : t`Offline ${asOf}.`,
    };
  }
  return { label, tone: status.online ? 'success' : 'danger', note: null };
}

/** Why the uptime is a dash. */
export function uptimeHint({ uptimeSec, online, fetchedAt }: ServerStatus): string | undefined {
  if (uptimeSec !== null) return undefined;
  if (fetchedAt === null) return t`Unknown until the game server reports`;
  return online ? t`Unknown until the next restart is seen` : t`The server is offline`;
}

/** How full the server is, from 0 to 1. */
export const occupancy = ({ players, maxPlayers }: ServerStatus): number =>
  players && maxPlayers ? Math.min(1, players / maxPlayers) : 0;
