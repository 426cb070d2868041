import AsyncStorage from '@react-native-async-storage/async-storage';
import { type InboxItem, readLatestNotifications } from '@rpg/contract/notifications';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { callQuery } from '../query/options';
import { queryClient } from '../query/query-client';
import { parseStored } from '../stored-json';
import { placeOf } from './silence';
import { LATEST_LINK } from './tray-plan';

const KEY = 'notifications.unseen';
const MOST = 100;

/** Notifications that the tray could not show, and whose screen has not been opened since. */
const unseenSchema = z.array(z.object({ id: z.string(), place: z.string() }));
type Unseen = z.infer<typeof unseenSchema>;

const readUnseen = async (): Promise<Unseen> =>
  parseStored(unseenSchema, await AsyncStorage.getItem(KEY)) ?? [];

const unseenQuery = queryOptions({ queryKey: [KEY], queryFn: readUnseen });

let changing: Promise<unknown> = Promise.resolve();

function change(update: (held: Unseen) => Unseen): Promise<unknown> {
  changing = changing
    .then(async () => {
      const held = await readUnseen();
      const unseen = update(held);
      if (held.length + unseen.length === 0) return;
      if (unseen.length > 0) await AsyncStorage.setItem(KEY, JSON.stringify(unseen));
      else await AsyncStorage.removeItem(KEY);
      await queryClient.invalidateQueries(unseenQuery);
    })
    // A full disk costs the count, and must not stop delivery.
    .catch(() => undefined);
  return changing;
}

/** Private messages have their own count. */
export function markUnseen(items: InboxItem[]): Promise<unknown> {
  const added = items
    .filter(({ kind }) => kind !== 'pm')
    .map(({ id, link }) => ({ id, place: placeOf(link ?? LATEST_LINK) }));
  return change((held) => [...held, ...added].slice(-MOST));
}

const isSeenAt = (pathname: string, place: string): boolean =>
  pathname === LATEST_LINK || pathname === place;

const markSeen = (pathname: string): Promise<unknown> =>
  change((held) => held.filter(({ place }) => !isSeenAt(pathname, place)));

export const eraseUnseen = (): Promise<unknown> => change(() => []);

/** Opening a notification's screen takes it off the count, and so does its withdrawal. */
export function useUnseenCount(): number {
  const { data: unseen } = useQuery(unseenQuery);
  const pathname = usePathname();
  useEffect(() => {
    if (unseen?.some(({ place }) => isSeenAt(pathname, place))) void markSeen(pathname);
  }, [pathname, unseen]);
  const ids = new Set(unseen?.map(({ id }) => id));
  const { data } = useQuery({ ...callQuery(readLatestNotifications, {}), enabled: ids.size > 0 });
  return data ? data.items.filter(({ id }) => ids.has(id)).length : ids.size;
}
