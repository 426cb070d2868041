import AsyncStorage from '@react-native-async-storage/async-storage';

import { newClientKey } from '../drafts/client-key';

const KEY = 'rpg.device';

/**
 * Tells the server that a sign-in comes from an installation that it has seen, so that others'
 * guesses do not slow it. It names no member, and outlives signing out.
 */
export async function deviceKey(): Promise<string | undefined> {
  try {
    const held = await AsyncStorage.getItem(KEY);
    if (held) return held;
    const fresh = newClientKey();
    await AsyncStorage.setItem(KEY, fresh);
    return fresh;
  } catch {
    return undefined;
  }
}
