import { endSession } from '@rpg/contract/session';

import { isTemporary } from '../api/failure';
import { exchange } from '../api/transport';

// In memory only: the next person to hold the phone must find no token on its disk.
const unrevoked = new Set<string>();

/** Tells the server of a sign-out. One made offline waits for `retryRevocations`. */
export async function revoke(token: string): Promise<void> {
  unrevoked.delete(token);
  await exchange(endSession, { token }).catch((error: unknown) => {
    if (isTemporary(error)) unrevoked.add(token);
  });
}

export const retryRevocations = (): void => [...unrevoked].forEach((token) => void revoke(token));
