import { router } from 'expo-router';

import { useCan } from '../session/use-me';
import { memberLink, type MemberTab } from './places';

/** The way to a member's page in the panel, for those who may open it. */
export function useOpenMember(id: string | undefined, tab?: MemberTab): (() => void) | undefined {
  const allowed = useCan('members');
  return allowed && id !== undefined ? () => router.push(memberLink(id, tab)) : undefined;
}
