import { msg, t } from '@lingui/core/macro';
import type { MemberFilter, MemberHit } from '@rpg/contract/search';

import { formatRelative } from '../format/time';

export const FILTER_LABELS = {
  online: msg`Online`,
  banned: msg`Banned`,
  muted: msg`Muted`,
  admins: msg`Staff`,
  adLocked: msg`Ad-locked`,
} satisfies Record<MemberFilter, object>;

export const idLine = (id: string): string => t`ID ${id}`;

export function matchLine({ match }: MemberHit): string | null {
  if (!match) return null;
  const { kind, text: name, former } = match;
  if (kind === 'id') return idLine(name);
  if (kind === 'username') return t`Formerly ${name}`;
  return former ? t`Played ${name}` : t`Plays ${name}`;
}

export const searchLabel = (byCharacter: boolean): string =>
  byCharacter ? t`Username, ID or character` : t`Username or ID`;

export function presenceLine(
  { online, lastLoginAt }: Pick<MemberHit, 'online' | 'lastLoginAt'>,
  now: number,
): string {
  if (online) return t`Online now`;
  const when = formatRelative(lastLoginAt, now);
  return lastLoginAt ? t`Signed in ${when}` : t`Never opened the app`;
}
