import { meets, type Permission, type Requirement } from '@rpg/contract/groups';
import type { Me } from '@rpg/contract/session';
import { createContext, useContext } from 'react';

export const MeContext = createContext<Me | null>(null);

/** The signed-in member, for anything under the `(member)` routes. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe was called outside the signed-in routes.');
  return me;
}

/** Whether the member meets a requirement, such as `'staff'` or a call's `access`. */
export const useMeets = (requirement: Requirement): boolean => meets(useMe(), requirement);

export const useCan = (permission: Permission): boolean => useMeets([permission]);
