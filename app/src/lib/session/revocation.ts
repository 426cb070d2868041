import AsyncStorage from '@react-native-async-storage/async-storage';
import { revokeSession } from '@rpg/contract/session';

import { isRefusal } from '../api/failure';
import { exchange } from '../api/transport';
import { claimsOf } from './token';

// A key for each session, so that two browser tabs never overwrite each other's.
const PREFIX = 'rpg.revoke.v1:';

async function send(sessionId: string): Promise<void> {
  try {
    await exchange(revokeSession, { body: { sessionId } });
  } catch (error) {
    if (!isRefusal(error, 'invalid')) return;
  }
  await AsyncStorage.removeItem(PREFIX + sessionId).catch(() => undefined);
}

/**
 * Ends a session on the server, now or at the next contact. The disk keeps only its id, which can
 * do nothing else. Resolves once that is saved, without waiting for the network.
 */
export async function revoke(token: string): Promise<void> {
  const sessionId = claimsOf(token)?.sid;
  if (!sessionId) return;
  await AsyncStorage.setItem(PREFIX + sessionId, 'pending').catch(() => undefined);
  void send(sessionId);
}

export async function retryRevocations(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  const pending = keys.filter((key) => key.startsWith(PREFIX));
  await Promise.all(pending.map((key) => send(key.slice(PREFIX.length))));
}
