import { hash } from '@node-rs/argon2';
import type { StoredPassword } from '@rpg/contract/accounts';

import { inTurn } from './slow-hashes';

/** Argon2id, the library's default, at the cost that OWASP recommends. */
export async function hashPassword(password: string): Promise<StoredPassword> {
  const options = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
  return { scheme: 'argon2', hash: await inTurn(() => hash(password, options)) };
}
