import { t } from '@lingui/core/macro';
import type { Person } from '@rpg/contract/moderation';

export type MemberTab = 'profile' | 'characters' | 'activity' | 'record';

export const memberLink = (id: string, tab?: MemberTab) =>
  ({ pathname: '/panel/member/[id]', params: { id, ...(tab && { tab }) } }) as const;

/** The reports or the audit log, narrowed to one member. */
export const aboutLink = (pathname: '/panel/reports' | '/panel/audit', { id, name }: Person) =>
  ({ pathname, params: { about: id, name } }) as const;

export const personIn = ({ about, name }: { about?: string; name?: string }): Person | null =>
  about ? { id: about, name: name ?? about } : null;

export const aboutLabel = ({ name }: Person): string => t`About ${name}`;
