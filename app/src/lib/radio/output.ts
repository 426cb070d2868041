import {
  type AudioSource,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { nowPlaying } from './now-playing';
import type { OpenOutput } from './playback';
import { meaningOf, type StatusMeaning } from './player-status';

// Longer than the gap between two tries. While it plays, iOS does not suspend the app, and
// Android keeps sending status events.
const SILENCE: AudioSource = require('./silence.mp3');

export const openOutput: OpenOutput = (station, events) => {
  // iOS would end the session with the stream, and refuses a new one in the background.
  const player = createAudioPlayer(null, { updateInterval: 500, keepAudioSessionActive: true });
  let shown = nowPlaying(station);
  let closed = false;
  let wasSounding = false;

  const isStill = (meaning: StatusMeaning) => meaningOf(player.currentStatus) === meaning;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    const meaning = meaningOf(status);
    const resumed = meaning === 'advanced' && !wasSounding;
    wasSounding = meaning === 'advanced';
    // Android gives up the audio focus whenever the sound stops, and only `play` asks for it.
    if (resumed && Platform.OS === 'android' && isStill('advanced')) player.play();

    if (meaning === 'advanced') events.advanced(status.currentTime);
    else if (meaning === 'failed') events.failed();
    // iOS pauses inside `replace`, and that event arrives after we have asked it to play on.
    else if (meaning === 'paused' && isStill('paused')) events.paused();
  });

  // The lock screen needs `doNotMix`. Without its controls, Android ends background play.
  const ready = setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  }).then(async () => {
    if (!closed) await setIsAudioActiveAsync(true);
    if (!closed) player.setActiveForLockScreen(true, shown, { isLiveStream: true });
  });

  function load(source: AudioSource): void {
    ready
      .then(() => {
        if (closed) return;
        player.replace(source);
        player.play();
      })
      .catch(() => closed || events.failed());
  }

  return {
    play: (uri) => load({ uri }),
    hold: () => load(SILENCE),
    describe(next) {
      const lines = nowPlaying(next);
      if (lines.title === shown.title && lines.artist === shown.artist) return;
      player.updateLockScreenMetadata((shown = lines));
    },
    close() {
      closed = true;
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      // `remove` alone leaves the stream downloading until the next garbage collection.
      player.release();
      // Lets other apps play again. If it fails, the system ends the idle session by itself.
      setIsAudioActiveAsync(false).catch(() => undefined);
    },
  };
};
