import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';

export const signToken = (key: string, claims: object): string =>
  createSigner({ key, algorithm: 'HS256', noTimestamp: !('iat' in claims) })(claims);

/** Gives a token's claims, or null when we did not sign it. The caller judges its expiry. */
export function tokenReader<Claims extends object>(key: string): (token: unknown) => Claims | null {
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  // fast-jwt's own cache hashes each token, which costs nearly as much as verifying it.
  const known = new LRUCache<string, Claims>({ max: 10_000, memoMethod: (token) => verify(token) });
  return (token) => {
    try {
      return typeof token === 'string' ? known.memo(token) : null;
    } catch {
      return null;
    }
  };
}

export const bearerOf = (header: string | undefined): string | undefined =>
  header?.slice(0, 7).toLowerCase() === 'bearer ' ? header.slice(7).trim() : undefined;
