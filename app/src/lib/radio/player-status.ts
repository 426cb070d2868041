import type { AudioStatus } from 'expo-audio';

export type StatusMeaning = 'advanced' | 'failed' | 'paused' | 'nothing';

/** What one of expo-audio's status events means for a live stream, on Android and iOS alike. */
export function meaningOf(status: AudioStatus): StatusMeaning {
  // A live stream has no end: one that finishes has been cut off.
  const reachedEnd = status.duration > 0 && status.currentTime >= status.duration;
  if (status.error || status.didJustFinish || status.playbackState === 'ended' || reachedEnd) {
    return 'failed';
  }
  // Loading, rebuffering and the events that follow an error all say "paused" too.
  if (!status.isLoaded || status.playbackState === 'buffering') return 'nothing';
  if (status.playing) return 'advanced';
  return status.timeControlStatus === 'paused' ? 'paused' : 'nothing';
}
