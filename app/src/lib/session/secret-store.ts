import * as SecureStore from 'expo-secure-store';

const KEY = 'rpg.token';
// A background task runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const tokenStorage = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
  /** Only a browser has other tabs. */
  watchOtherTabs: (_keys: string[], _onChange: () => void) => (): void => undefined,
};
