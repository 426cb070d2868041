import { t } from '@lingui/core/macro';
import type { RadioStation } from '@rpg/contract/radio';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useOverdue } from '@/lib/polling';
import { queryPhase } from '@/lib/query-phase';
import { useStore } from '@/lib/store';

import { isOn, isOnAir, type OnAir, type PlaybackPhase } from './playback';
import { playbackPhase, stationQuery, tunedStation } from './player';

const IDLE_REFRESH_MS = 30_000;

const PHASE_LINES: Partial<Record<PlaybackPhase, () => string>> = {
  connecting: () => t`Connecting…`,
  retrying: () => t`Reconnecting…`,
  unavailable: () => t`Radio unavailable.`,
};

export const usePlaybackPhase = (): PlaybackPhase => useStore(playbackPhase);

/** Asks for the title only while its screen is in view. A running player asks by itself. */
export function useStation() {
  const inView = useIsFocused();
  const playing = isOn(usePlaybackPhase());
  const query = useOverdue(
    useQuery({ ...stationQuery, refetchInterval: inView && !playing && IDLE_REFRESH_MS }),
    inView && IDLE_REFRESH_MS,
  );
  // An old title would name a song that has ended.
  const isOld = queryPhase(query) === 'stale';
  return { ...query, data: query.data && isOld ? { ...query.data, title: null } : query.data };
}

/** The newest that any screen has fetched, so that two players never name two songs. */
export function useTunedStation(): OnAir | null {
  const { data } = useQuery({ ...stationQuery, enabled: false });
  const tuned = useStore(tunedStation);
  return data && isOnAir(data) ? data : tuned;
}

/** The line under the station's name. */
export const stationLine = ({ title }: RadioStation, phase: PlaybackPhase): string =>
  PHASE_LINES[phase]?.() ??
  title ??
  (phase === 'playing' ? t`Playing live` : t`Press play to listen`);
