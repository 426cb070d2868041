import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform, type ViewToken } from 'react-native';

import { useConnection } from '@/lib/socket/hooks';
import { createStore, useStore } from '@/lib/store';
import { useAppInFront } from '@/lib/use-app-in-front';

/** About a screenful of rows. */
const ROWS_AT_MOST = 8;
/** Rows that only scroll past are not fetched. */
const STILLNESS_MS = 250;

export interface FetchAheadProps<Row> {
  /** Those in sight, from the top. */
  rows: readonly Row[];
  /** Fetches what a tap on the row would show, unless the cache has it. It never rejects. */
  fetchRow: (row: Row) => Promise<void>;
  /** Changes with each fetch of the list: what outdates a list may have outdated its rows' screens. */
  version: number | string;
}

/** Only some browsers tell. */
const savesData = () =>
  Platform.OS === 'web' &&
  (navigator as { connection?: { saveData?: boolean } }).connection?.saveData === true;

/**
 * Fetches the screens behind a list's rows before they are tapped. One goes at a time, so that a tap
 * never waits behind many. It needs the socket, whose events keep the copies true. It is a
 * component so that its changes do not draw the list again.
 */
export function FetchAhead<Row>({ rows, fetchRow, version }: FetchAheadProps<Row>) {
  const [focused, appInFront, connection] = [useIsFocused(), useAppInFront(), useConnection()];
  const wanted = focused && appInFront && connection === 'connected';
  const fetchRows = useEffectEvent(async (isStopped: () => boolean) => {
    for (const row of rows.slice(0, ROWS_AT_MOST)) if (!isStopped()) await fetchRow(row);
  });

  useEffect(() => {
    if (!wanted || savesData()) return;
    let stopped = false;
    const timer = setTimeout(() => void fetchRows(() => stopped), STILLNESS_MS);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [wanted, version]);
  return null;
}

/** The keys of a list's rows that are in sight. `report` is for its `onViewableItemsChanged`. */
export function keysInSight() {
  const store = createStore<string[]>([]);
  const report = ({ viewableItems }: { viewableItems: ViewToken[] }) =>
    store.set(viewableItems.map(({ key }) => key));
  return { store, report };
}

interface InSightProps<Row> extends FetchAheadProps<Row> {
  inSight: ReturnType<typeof keysInSight>;
  keyOf: (row: Row) => string;
}

export function FetchAheadInSight<Row>({ inSight, rows, keyOf, ...props }: InSightProps<Row>) {
  const keys = useStore(inSight.store);
  const shown = rows.filter((row) => keys.includes(keyOf(row)));
  return <FetchAhead {...props} rows={shown} version={`${props.version} ${keys.join()}`} />;
}
