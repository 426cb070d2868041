// expo-audio ships no mock. This one keeps each player, so that a test can report as the phone would.

const READY = { isLoaded: true, playbackState: 'ready', duration: 0, currentTime: 0, error: null };

function createAudioPlayer() {
  const listeners = new Set<any>();
  const player = {
    replace: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    report: (status) => listeners.forEach((listener) => listener({ ...READY, ...status })),
  };
  players.push(player);
  return player;
}

export const players: any[] = [];
export const audioModule = { createAudioPlayer, setAudioModeAsync: jest.fn(async () => {}) };
