import AsyncStorage from '@react-native-async-storage/async-storage';
import { banSchema, type Me, meSchema } from '@rpg/contract/session';
import { z } from 'zod';

import { parseStored } from '../stored-json';
import type { SavedBan } from './state';
import { claimsOf } from './token';
import { tokenStorage } from './secret-store';

const KEY = 'rpg.account.v1';

const savedMeSchema = meSchema.extend({
  // 1.0.0 saved none of these.
  boards: meSchema.shape.boards.default({}),
  fullAdmin: meSchema.shape.fullAdmin.default(false),
  permissions: meSchema.shape.permissions.default([]),
  groups: meSchema.shape.groups.default([]),
});

const accountSchema = z.union([
  z.object({ me: savedMeSchema }),
  z.object({ ban: banSchema.extend({ token: z.string().optional() }) }),
]);

type SavedSession = { token: string; me: Me } | { ban: SavedBan } | null;

/** Rejects while the keychain is locked. */
export async function readSavedSession(): Promise<SavedSession> {
  const account = parseStored(accountSchema, await AsyncStorage.getItem(KEY));
  // iOS keeps the keychain when the app is deleted, so a token alone is not a session.
  if (!account || 'ban' in account) return account;
  const token = await tokenStorage.read();
  const claims = token === null ? null : claimsOf(token);
  if (token === null || claims?.sub !== account.me.id) return null;
  if (claims.role === 'admin') return { token, me: account.me };
  return { token, me: { ...account.me, role: 'player', fullAdmin: false, permissions: [] } };
}

export const saveProfile = (me: Me) => AsyncStorage.setItem(KEY, JSON.stringify({ me }));

export const eraseSavedSession = (ban: SavedBan | null) =>
  Promise.allSettled([
    ban ? AsyncStorage.setItem(KEY, JSON.stringify({ ban })) : AsyncStorage.removeItem(KEY),
    tokenStorage.erase(),
  ]);

export const watchSavedSession = (onChange: () => void) =>
  tokenStorage.watchOtherTabs([KEY], onChange);
