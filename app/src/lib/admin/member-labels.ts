import type { MemberFilter, MemberHit } from '@rpg/contract/search';

import { formatRelative } from '../format/time';

export const FILTER_LABELS: Record<MemberFilter, string> = {
  online: 'Online',
  banned: 'Banned',
  muted: 'Muted',
  admins: 'Admins',
  adLocked: 'Ad-locked',
};

export function matchLine({ match }: MemberHit): string | null {
  if (!match) return null;
  if (match.kind === 'id') return `ID ${match.text}`;
  if (match.kind === 'username') return `Formerly ${match.text}`;
  return `${match.former ? 'Played' : 'Plays'} ${match.text}`;
}

export function presenceLine(
  { online, lastLoginAt }: Pick<MemberHit, 'online' | 'lastLoginAt'>,
  now: number,
): string {
  if (online) return 'Online now';
  return lastLoginAt ? `Signed in ${formatRelative(lastLoginAt, now)}` : 'Never opened the app';
}
