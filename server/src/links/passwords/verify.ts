import type { StoredPassword } from '@rpg/contract/accounts';

import { encoderFor } from './code-page';
import { hashPassword } from './hash';
import { SCHEMES, type Verifier } from './schemes';
import { createSignInQueue } from './sign-in-queue';
import { inTurn } from './slow-hashes';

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

/** More sign-ins run than can hash at once, so here too a member overtakes a flood. */
const byRank = createSignInQueue({ running: inTurn.concurrency, waiting: Infinity });

/** Where there is no hash to check, one is made all the same, so that the answer is no quicker. */
export const verifyOrStall = (
  password: string,
  stored: StoredPassword | null,
  { rank = 0, ...context }: PasswordContext & { rank?: number },
): Promise<boolean> =>
  byRank(rank, () =>
    stored ? verifyPassword(password, stored, context) : hashPassword(password).then(() => false),
  );

/** Why no password could ever fit, in words for the owner, or null. It never quotes the hash. */
export async function storedPasswordProblem(stored: StoredPassword): Promise<string | null> {
  if (!(await encoderFor(stored.encoding))) {
    return `"${stored.encoding}" is not a known code page. Use a name such as windows-1251.`;
  }
  if (verifiersOf(stored).length > 0) return null;
  const schemes = [stored.scheme].flat().join(' or ');
  return `The password hash is not in the form of ${schemes}, or its cost is too high to check.`;
}
