import { createHash, timingSafeEqual } from 'node:crypto';

/** Tests a password's bytes against one stored hash. */
export type BytesCheck = (password: Buffer) => Promise<boolean>;

export const hexDigest = (algorithm: string, ...parts: (Buffer | string)[]): string =>
  parts.reduce((digest, part) => digest.update(part), createHash(algorithm)).digest('hex');

export const isHex = (hash: string, length: number): boolean =>
  hash.length === length && /^[0-9a-f]+$/i.test(hash);

/** Compares in constant time. Digesting first gives both sides the same length. */
export const sameSecret = (left: string, right: string): boolean =>
  timingSafeEqual(
    createHash('sha256').update(left).digest(),
    createHash('sha256').update(right).digest(),
  );

export const sameHex = (computed: string, stored: string): boolean =>
  sameSecret(computed, stored.toLowerCase());
