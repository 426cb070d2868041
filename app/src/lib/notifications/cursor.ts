import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerDevice } from '@rpg/contract/notifications';
import { z } from 'zod';

import { request } from '../api/client';
import { claimsOf } from '../session/token';
import { parseStored } from '../stored-json';

const KEY = 'notifications.cursor';

const cursorSchema = z.object({
  sessionId: z.string(),
  /** This device has dealt with everything up to here. */
  shownId: z.number(),
  /** How much of that the server knows. */
  confirmedId: z.number(),
});

type Cursor = z.infer<typeof cursorSchema>;

export const saveCursor = (cursor: Cursor): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(cursor));

export const eraseCursor = (): Promise<void> => AsyncStorage.removeItem(KEY);

/** A new session registers, and starts after what the member has seen on any device. */
export async function cursorFor(token: string): Promise<Cursor> {
  const sessionId = claimsOf(token)?.sid ?? '';
  const held = parseStored(cursorSchema, await AsyncStorage.getItem(KEY));
  if (held?.sessionId === sessionId) return held;
  const confirmedId = Number((await request(registerDevice)).confirmedId);
  const cursor = { sessionId, shownId: confirmedId, confirmedId };
  await saveCursor(cursor);
  return cursor;
}
