import type { StoredPassword } from '@rpg/contract/accounts';

import { inTurn, loadArgon2 } from './slow-hashes';

/** Argon2id, the library's default, at the cost that OWASP recommends. */
export async function hashPassword(password: string): Promise<StoredPassword> {
  const { hash } = await loadArgon2();
  const options = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
  return { scheme: 'argon2', hash: await inTurn(() => hash(password, options)) };
}
