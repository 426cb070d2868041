import AsyncStorage from '@react-native-async-storage/async-storage';
import { communitySchema } from '@rpg/contract/community';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { setBrandColor } from '@/theme/themed-styles';

import { followLanguage, restoreLanguage } from '../language/current';
import { queryClient } from '../query/query-client';
import { parseStored } from '../stored-json';
import { communityQuery } from './use-community';

// Apart from the member's cache, as the sign-in screen needs it too.
const KEY = 'rpg.community';
const PATIENCE_MS = 2000;

/** Answers whether this device knew the community. */
export async function restoreAppearance(): Promise<boolean> {
  const [text] = await Promise.all([
    AsyncStorage.getItem(KEY).catch(() => null),
    restoreLanguage(),
  ]);
  const saved = parseStored(communitySchema, text);
  if (saved && !queryClient.getQueryData(communityQuery.queryKey)) {
    setBrandColor(saved.color);
    queryClient.setQueryData(communityQuery.queryKey, saved, { updatedAt: 0 });
  }
  return saved !== null;
}

/**
 * Keeps the app in the community's colour and the member's language. False while they are read
 * from disk or, on a first launch, briefly awaited from the server.
 */
export function useAppearance(): boolean {
  const { data, dataUpdatedAt, failureCount } = useQuery(communityQuery);
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    void restoreAppearance().then((wasKnown) => wasKnown && setReady(true));
    const timer = setTimeout(setReady, PATIENCE_MS, true);
    return () => clearTimeout(timer);
  }, []);

  // Each answer runs this, and so tries again for a catalogue that failed to load.
  useEffect(() => {
    if (!data) return;
    setBrandColor(data.color);
    const saved = AsyncStorage.setItem(KEY, JSON.stringify(data));
    void Promise.allSettled([saved, followLanguage(data)]).then(() => setReady(true));
  }, [data, dataUpdatedAt]);

  if (failureCount > 0 && !isReady) setReady(true);
  return isReady;
}
