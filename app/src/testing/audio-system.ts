// expo-audio ships no mock. This one follows its Kotlin and Swift modules: who holds the audio
// focus or session, and what a player's status is, which may be newer than its last event.

import { Platform } from 'react-native';

const READY = { isLoaded: true, playbackState: 'ready', duration: 0, currentTime: 0, error: null };
const LOADING = { ...READY, isLoaded: false, playing: false, timeControlStatus: 'waiting' };

export const players: any[] = [];
/** `held` is Android's audio focus, or iOS's active session. */
export const audio = { held: false, enabled: true };

function createAudioPlayer(_source, { keepAudioSessionActive = false } = {}) {
  const listeners = new Set<any>();
  const isAndroid = Platform.OS === 'android';
  const releaseSession = () => isAndroid || keepAudioSessionActive || (audio.held = false);
  const player = {
    currentStatus: LOADING as any,
    replace: jest.fn(() => void (player.currentStatus = LOADING)),
    play: jest.fn(() => void (audio.held = audio.enabled || !isAndroid)),
    pause: jest.fn(releaseSession),
    remove: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    /** An event that was queued before the player's latest change. */
    reportLate: (status) => listeners.forEach((listener) => listener({ ...READY, ...status })),
    report(status) {
      const wasPlaying = player.currentStatus.playing && player.currentStatus.isLoaded;
      player.currentStatus = { ...READY, ...status };
      const isPlaying = player.currentStatus.playing && player.currentStatus.isLoaded;
      if (isAndroid && wasPlaying && !isPlaying) audio.held = false;
      if (status.didJustFinish) releaseSession();
      player.reportLate(status);
    },
  };
  players.push(player);
  return player;
}

export const audioModule = {
  createAudioPlayer,
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async (active) => {
    audio.enabled = active;
    audio.held &&= active;
  }),
};
