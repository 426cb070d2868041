import { type RadioStation, readRadio } from '@rpg/contract/radio';

import { serverUrl } from '@/lib/api/build-settings';
import { request } from '@/lib/api/client';
import { callQuery } from '@/lib/query/options';
import { queryClient } from '@/lib/query/query-client';
import { onSessionWipe } from '@/lib/session/wipe';
import { createStore } from '@/lib/store';

import {
  hideOngoingNotification,
  setUpOngoingNotification,
  showOngoingNotification,
} from './ongoing-notification';
import { openOutput } from './output';
import { createPlayback, isOn, isOnAir, type OnAir, type PlaybackPhase } from './playback';

const TITLE_REFRESH_MS = 15_000;

export const stationQuery = callQuery(readRadio, {}, { persist: true });
export const playbackPhase = createStore<PlaybackPhase>('stopped');
/** The station as of the last answer since Play. Unlike the query, nothing resets it. */
export const tunedStation = createStore<OnAir | null>(null);

let titleAskedAt = 0;

/** Behind a proxy the server may not know its own address, and the app does. */
function tune(station: OnAir): OnAir {
  tunedStation.set(station);
  const { relayPath } = station;
  return relayPath ? { ...station, streamUrl: serverUrl() + relayPath } : station;
}

function takeStation(station: RadioStation): void {
  queryClient.setQueryData(stationQuery.queryKey, station);
  // Without a station no screen has a Stop button.
  if (isOnAir(station)) playback.update(tune(station));
  else playback.stop();
}

/** React Query does not poll in the background, where the lock screen still shows the title. */
function refreshTitle(): void {
  if (Math.abs(Date.now() - titleAskedAt) < TITLE_REFRESH_MS) return;
  titleAskedAt = Date.now();
  request(readRadio, {}).then(takeStation, () => undefined);
}

const playback = createPlayback(openOutput, {
  changed(phase) {
    playbackPhase.set(phase);
    if (phase === 'retrying') refreshTitle();
    if (!isOn(phase)) void hideOngoingNotification();
  },
  heard: refreshTitle,
});

export function playRadio(station: OnAir): void {
  titleAskedAt = 0;
  playback.start(tune(station));
  showOngoingNotification(station.name);
}

export const stopRadio = playback.stop;

export function setUpRadio(): void {
  onSessionWipe(stopRadio);
  setUpOngoingNotification(stopRadio);
}
