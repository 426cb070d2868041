import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { signIn } from '@/lib/api/client';
import { closeDrafts } from '@/lib/drafts/store';
import { emptySendQueue } from '@/lib/messaging/send-queue';
import { networkIdentity } from '@/lib/network/identity';
import { closeCache } from '@/lib/query/persistence';
import { queryClient } from '@/lib/query/query-client';
import { restoreSession } from '@/lib/session/lifecycle';
import { activeSession, sessionStore, updateNotice } from '@/lib/session/state';
import { runWipers } from '@/lib/session/wipe';
import { clearToasts } from '@/lib/toast';

import { PASSWORD, startCommunity } from './community';

const { keychain } = SecureStore as any;
let running: any[] = [];

/** A community that stops when the calling test ends. */
export async function testCommunity(options = {}) {
  const community = await startCommunity(options);
  running.push(community);
  return community;
}

/** Signs the phone in without drawing anything. */
export const signInAs = (username: string) => signIn({ username, password: PASSWORD });

/** Forgets what the app holds in memory, and leaves its disk alone. */
export async function closeApp() {
  cleanup();
  // Waits for the storage work that is under way.
  await restoreSession();
  activeSession()?.lifetime.abort();
  sessionStore.set({ status: 'loading' });
  updateNotice.set(null);
  closeCache();
  closeDrafts();
  emptySendQueue();
  clearToasts();
  queryClient.clear();
}

/** Everything that the phone has stored, keychain included, as one text. */
export async function diskContents() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([stored, [...keychain]]);
}

/** What the system reports. To make calls fail as well, pause the community. */
export const setNetwork = (isConnected: boolean, type = 'wifi') =>
  act(() =>
    jest
      .mocked(NetInfo.addEventListener)
      .mock.lastCall?.[0]({ type, isConnected, isInternetReachable: isConnected } as any),
  );

afterEach(async () => {
  await closeApp();
  await runWipers();
  await Promise.all(running.map((community) => community.stop()));
  running = [];
  await AsyncStorage.clear();
  keychain.clear();
  onlineManager.setOnline(true);
  networkIdentity.set('unknown');
});
