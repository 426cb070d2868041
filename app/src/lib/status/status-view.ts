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
    return { label: 'Unknown', tone: 'neutral', note: 'The game server has not reported yet.' };
  }
  const label = status.online ? 'Online' : 'Offline';
  const asOf = formatAsOf(status.fetchedAt, now);
  if (!reach.phoneOnline) {
    return { label, tone: 'neutral', note: `You are offline. Shown ${asOf}.` };
  }
  if (reach.refreshFailed) {
    return { label, tone: 'neutral', note: `Could not refresh. Shown ${asOf}.` };
  }
  if (status.stale) {
    return { label: 'No recent answer', tone: 'warning', note: `${label} ${asOf}.` };
  }
  return { label, tone: status.online ? 'success' : 'danger', note: null };
}

/** How full the server is, from 0 to 1. */
export const occupancy = ({ players, maxPlayers }: ServerStatus): number =>
  players && maxPlayers ? Math.min(1, players / maxPlayers) : 0;
