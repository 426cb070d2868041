import type { StoredPassword } from '@rpg/contract/accounts';

import { encoderFor } from './code-page';
import { hashPassword } from './hash';
import { SCHEMES, type Verifier } from './schemes';

interface PasswordContext {
  /** As the website stores it: SMF hashes the name with the password. */
  username: string;
  pepper?: string;
}

const verifiersOf = ({ scheme, hash, salt }: StoredPassword): Verifier[] =>
  [scheme].flat().flatMap((name) => SCHEMES[name](hash.trim(), salt ?? '') ?? []);

/** Whether the password fits the hash under any of its schemes. An unreadable hash fits none. */
export async function verifyPassword(
  password: string,
  stored: StoredPassword,
  { username, pepper = '' }: PasswordContext,
): Promise<boolean> {
  const encode = await encoderFor(stored.encoding);
  for (const { check, texts } of verifiersOf(stored)) {
    for (const text of new Set(texts?.({ password, username, pepper }) ?? [password])) {
      const bytes = encode?.(text);
      if (bytes && (await check(bytes))) return true;
    }
  }
  return false;
}

/** Where there is no hash to check, one is made all the same, so that the answer is no quicker. */
export async function verifyOrStall(
  password: string,
  stored: StoredPassword | null,
  context: PasswordContext,
): Promise<boolean> {
  if (stored) return verifyPassword(password, stored, context);
  await hashPassword(password);
  return false;
}

/** Why no password could ever fit, in words for the owner, or null. It never quotes the hash. */
export async function storedPasswordProblem(stored: StoredPassword): Promise<string | null> {
  if (!(await encoderFor(stored.encoding))) {
    return `"${stored.encoding}" is not a known code page. Use a name such as windows-1251.`;
  }
  if (verifiersOf(stored).length > 0) return null;
  const schemes = [stored.scheme].flat().join(' or ');
  return `The password hash is not in the form of ${schemes}, or its cost is too high to check.`;
}
