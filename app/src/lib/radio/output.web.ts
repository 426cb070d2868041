import { nowPlaying } from './now-playing';
import type { OpenOutput } from './playback';

const STOP_ACTIONS = ['pause', 'stop'] as const;

// expo-audio's web player leaves the promise of `play()` unhandled, so that each failed try would
// be reported as a crash.
export const openOutput: OpenOutput = (station, events) => {
  const audio = new Audio();
  const session = 'mediaSession' in navigator ? navigator.mediaSession : null;

  audio.ontimeupdate = () => events.advanced(audio.currentTime);
  audio.onerror = audio.onended = () => events.failed();
  audio.onpause = () => {
    if (audio.src && !audio.ended && !audio.error) events.paused();
  };

  function dropStream(): void {
    audio.removeAttribute('src');
    audio.load();
  }

  function describe(next: typeof station): void {
    if (session) session.metadata = new MediaMetadata(nowPlaying(next));
  }

  describe(station);
  for (const action of STOP_ACTIONS) session?.setActionHandler(action, () => events.paused());

  return {
    play(streamUrl) {
      audio.src = streamUrl;
      audio.play().catch((error: DOMException) => {
        // A bad stream also raises the error event, and an abort is our own doing.
        if (error.name === 'NotAllowedError' && audio.src) events.failed();
      });
    },
    hold: dropStream,
    describe,
    close() {
      audio.ontimeupdate = audio.onerror = audio.onended = audio.onpause = null;
      dropStream();
      for (const action of STOP_ACTIONS) session?.setActionHandler(action, null);
      if (session) session.metadata = null;
    },
  };
};
