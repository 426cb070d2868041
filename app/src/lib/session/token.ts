import type { SessionClaims } from '@rpg/contract/session';
import type { Role } from '@rpg/contract/user';
import { jwtDecode } from 'jwt-decode';

export function claimsOf<Claims = SessionClaims>(token: string): Claims | null {
  try {
    return jwtDecode<Claims>(token);
  } catch {
    return null;
  }
}

/** Due once a quarter of its life has passed, so that occasional visits keep a session going. */
export function isRenewalDue(token: string, role: Role, now: number): boolean {
  const claims = claimsOf(token);
  if (!claims) return false;
  return claims.role !== role || now / 1000 >= claims.iat + (claims.exp - claims.iat) / 4;
}
