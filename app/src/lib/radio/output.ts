import { type AudioSource, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { nowPlaying } from './now-playing';
import type { OpenOutput } from './playback';
import { meaningOf } from './player-status';

// Longer than the gap between two tries. While it plays, iOS does not suspend the app, and
// Android keeps sending status events.
const SILENCE: AudioSource = require('./silence.mp3');

export const openOutput: OpenOutput = (station, events) => {
  const player = createAudioPlayer(null, { updateInterval: 500 });
  let shown = nowPlaying(station);
  let closed = false;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    const meaning = meaningOf(status);
    if (meaning === 'advanced') events.advanced(status.currentTime);
    else if (meaning !== 'nothing') events[meaning]();
  });

  // The lock screen needs `doNotMix`. Without its controls, Android ends background play.
  const ready = setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  }).then(() => {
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
    },
  };
};
