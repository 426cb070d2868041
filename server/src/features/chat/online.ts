import type { Channel } from '@rpg/contract/chat';
import { onlineChanged } from '@rpg/contract/chatboxes';
import { isStaff } from '@rpg/contract/groups';
import type { Person } from '@rpg/contract/moderation';

import { SECOND } from '../../core/clock';
import type { Services } from '../../core/services';
import { chatAccessOf, readerRooms } from '../access/chatboxes';
import { rightsFrom } from '../access/rights';
import { selectShownOnline } from '../presence/queries';

const ANNOUNCE_EVERY = 5 * SECOND;
/** A list is reused for longer the longer it is, so that making it takes a fixed share of the time. */
const REUSE_MS_PER_MEMBER = 2;
const ALWAYS_FRESH_UP_TO = 50;

type OnlineReaders = Map<Channel, (Person & { staff: boolean })[]>;

/** Who is online in each chatbox. All readers share one list, and hear only its length. */
export function watchOnline({ clock, hub, jobs, settings, store }: Services) {
  let held: { readers: Promise<OnlineReaders>; expiresAt: number } | undefined;

  async function load(): Promise<OnlineReaders> {
    const groupSettings = settings.current.groups;
    const readers: OnlineReaders = new Map();
    const standings = new Map<string, { staff: boolean; channels: Channel[] }>();
    for (const row of await selectShownOnline(store.db, clock())) {
      // Thousands of members share a few sets of groups.
      const key = `${row.role}\n${row.groupIds ?? ''}`;
      if (!standings.has(key)) {
        const rights = rightsFrom(row, groupSettings);
        standings.set(key, { staff: isStaff(rights), ...chatAccessOf({ rights, groupSettings }) });
      }
      const { staff, channels } = standings.get(key)!;
      for (const channel of channels) {
        if (!readers.has(channel)) readers.set(channel, []);
        readers.get(channel)!.push({ id: row.id, name: row.username, staff });
      }
    }
    return readers;
  }

  function current(): Promise<OnlineReaders> {
    if (held && performance.now() < held.expiresAt) return held.readers;
    const loading = (held = { readers: load(), expiresAt: Infinity });
    loading.readers.then(
      (readers) => {
        const members = readers.get('public')?.length ?? 0;
        loading.expiresAt =
          performance.now() + (members > ALWAYS_FRESH_UP_TO ? members * REUSE_MS_PER_MEMBER : 0);
      },
      () => (loading.expiresAt = 0),
    );
    return loading.readers;
  }

  // An app may have fetched a count that came and went between two announcements.
  const told = new Map<Channel, Set<number>>();
  function tell(readers: OnlineReaders, channel: Channel): number {
    const count = readers.get(channel)?.length ?? 0;
    told.set(channel, (told.get(channel) ?? new Set<number>()).add(count));
    return count;
  }

  async function announce(): Promise<void> {
    const readers = await current();
    for (const channel of new Set([...told.keys(), ...readers.keys()])) {
      const online = readers.get(channel)?.length ?? 0;
      const counts = told.get(channel);
      if (counts?.size === 1 && counts.has(online)) continue;
      told.set(channel, new Set([online]));
      hub.emitHere(readerRooms(channel), onlineChanged, { channel, online });
    }
  }

  jobs.every('online counts', ANNOUNCE_EVERY, announce, { onEveryInstance: true });

  return {
    readersOf: async (channel: Channel) => (await current()).get(channel) ?? [],
    async lookUpCounts(): Promise<(channel: Channel) => number> {
      const readers = await current();
      return (channel) => tell(readers, channel);
    },
  };
}
