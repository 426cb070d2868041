import type { LinkReport } from '@rpg/contract/admin';

import { formatRelative } from '../format/time';

export const LINK_LABELS: Record<LinkReport['name'], string> = {
  accounts: 'Accounts',
  characters: 'Characters',
  game: 'Game server',
  radio: 'Radio',
  live: 'Live stream',
  ads: 'Ads',
};

export function linkHistory(link: LinkReport, now: number): string | null {
  const { state, lastSuccessAt, lastErrorAt, lastError } = link;
  if (state === 'unused') return null;
  const success = lastSuccessAt
    ? `Last success ${formatRelative(lastSuccessAt, now)}`
    : 'Never succeeded';
  if (!lastErrorAt) return success;
  const cause = state === 'failing' ? '' : `: ${lastError}`;
  return `${success}\nLast error ${formatRelative(lastErrorAt, now)}${cause}`;
}

export function failingLinks(links: LinkReport[]): string | null {
  const names = links
    .filter(({ state }) => state === 'failing')
    .map(({ name }) => LINK_LABELS[name]);
  return names.length > 0 ? `Failing: ${names.join(', ')}. See Links below.` : null;
}
