import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerDevice } from '@rpg/contract/notifications';
import { z } from 'zod';

import { request } from '../api/client';
import { claimsOf } from '../session/token';
import { parseStored } from '../stored-json';

const KEY = 'notifications.bookmark';

const bookmarkSchema = z.object({
  sessionId: z.string(),
  /** This device has dealt with everything up to here. */
  shownId: z.number(),
  /** How much of that the server knows. */
  confirmedId: z.number(),
});

type Bookmark = z.infer<typeof bookmarkSchema>;

export const saveBookmark = (bookmark: Bookmark): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(bookmark));

export const eraseBookmark = (): Promise<void> => AsyncStorage.removeItem(KEY);

/** A new session registers, and starts after what the member has seen on any device. */
export async function bookmarkFor(token: string): Promise<Bookmark> {
  const sessionId = claimsOf(token)?.sid ?? '';
  const held = parseStored(bookmarkSchema, await AsyncStorage.getItem(KEY));
  if (held?.sessionId === sessionId) return held;
  const confirmedId = Number((await request(registerDevice)).confirmedId);
  const bookmark = { sessionId, shownId: confirmedId, confirmedId };
  await saveBookmark(bookmark);
  return bookmark;
}
