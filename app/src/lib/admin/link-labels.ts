import { msg, t } from '@lingui/core/macro';
import type { LinkReport } from '@rpg/contract/admin';

import { formatRelative } from '../format/time';

const LINK_LABELS = {
  accounts: msg`Accounts`,
  bridge: msg`Website's forum`,
  characters: msg`Characters`,
  game: msg`Game server`,
  radio: msg`Radio`,
  live: msg`Live stream`,
  ads: msg`Ads`,
};

export const linkLabel = ({ name }: LinkReport): string => t(LINK_LABELS[name]);

/** Why it fails, or what else there is to know. */
export function linkNote({ state, lastError, imported, messages }: LinkReport): string | null {
  if (state === 'failing') return lastError;
  const percent = Math.floor((imported ?? 0) * 100);
  const notes = [
    typeof imported === 'number' && t`Importing history: ${percent}%`,
    messages === 'off' && t`Private messages stay in the app: the website has switched them off.`,
    messages === 'limited' &&
      t`Private messages stay in the app until the folder limit is lifted on the extension's page.`,
  ];
  return notes.filter(Boolean).join('\n') || null;
}

export function linkHistory(link: LinkReport, now: number): string | null {
  const { state, lastSuccessAt, lastErrorAt } = link;
  if (state === 'unused') return null;
  const succeeded = formatRelative(lastSuccessAt, now);
  const success = lastSuccessAt ? t`Last success ${succeeded}` : t`Never succeeded`;
  if (!lastErrorAt) return success;
  const failed = formatRelative(lastErrorAt, now);
  const cause = link.lastError ?? '';
  const error = state === 'failing' ? t`Last error ${failed}` : t`Last error ${failed}: ${cause}`;
  return [success, error].join('\n');
}

export function failingLinks(links: LinkReport[]): string | null {
  const failing = links.filter(({ state }) => state === 'failing');
  const names = failing.map(linkLabel).join(', ');
  return failing.length > 0 ? t`Failing: ${names}. See Links below.` : null;
}
