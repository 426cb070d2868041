import type { RadioStation } from '@rpg/contract/radio';

const RETRIES = 3;
export const RETRY_GAP_MS = 5000;
/** A player that loses its network may wait for ever without reporting an error. */
export const STALL_MS = 15_000;
/** Less sound than this is no recovery, or a station that keeps dropping would retry for ever. */
export const RECOVERED_AFTER_MS = 30_000;

export type PlaybackPhase = 'stopped' | 'connecting' | 'playing' | 'retrying' | 'unavailable';
export type OnAir = RadioStation & { streamUrl: string };

/** What the platform's player reports. */
export interface OutputEvents {
  /** It is playing, and is this many seconds in. */
  advanced(position: number): void;
  failed(): void;
  /** From outside the app: the lock screen, headphones or a call. */
  paused(): void;
}

/** The platform's player, from Play until Stop. */
export interface AudioOutput {
  play(streamUrl: string): void;
  /** Drops the stream, but keeps the app alive in the background until the next try. */
  hold(): void;
  describe(station: RadioStation): void;
  close(): void;
}

export type OpenOutput = (station: RadioStation, events: OutputEvents) => AudioOutput;

interface Playback {
  phase(): PlaybackPhase;
  start(station: OnAir): void;
  stop(): void;
  /** Takes a newer title or address, which the next try will use. */
  update(station: OnAir): void;
}

interface Observer {
  changed(phase: PlaybackPhase): void;
  /** Comes about twice a second while there is sound, also where timers sleep. */
  heard(): void;
}

interface Run {
  station: OnAir;
  output: AudioOutput;
  retries: number;
  position: number | null;
  /** When this try first gave sound. */
  soundSince: number | null;
  /** Set between two tries. */
  retryAt: number | null;
}

export const isOn = (phase: PlaybackPhase): boolean =>
  phase !== 'stopped' && phase !== 'unavailable';

export const isOnAir = (station: RadioStation): station is OnAir => station.streamUrl !== null;

export function createPlayback(openOutput: OpenOutput, observer: Observer): Playback {
  let phase: PlaybackPhase = 'stopped';
  let run: Run | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function enter(next: PlaybackPhase): void {
    if (next !== phase) observer.changed((phase = next));
  }

  function after(delay: number, then: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(then, delay);
  }

  function end(next: 'stopped' | 'unavailable'): void {
    clearTimeout(timer);
    const output = run?.output;
    run = null;
    output?.close();
    enter(next);
  }

  function attempt(): void {
    if (!run) return;
    run.retryAt = run.position = run.soundSince = null;
    after(STALL_MS, failed);
    run.output.play(run.station.streamUrl);
  }

  function failed(): void {
    if (!run || run.retryAt !== null) return;
    if (run.retries === RETRIES) return end('unavailable');
    run.retries += 1;
    run.retryAt = Date.now() + RETRY_GAP_MS;
    after(RETRY_GAP_MS, attempt);
    run.output.hold();
    enter('retrying');
  }

  function advanced(position: number): void {
    if (!run) return;
    if (run.retryAt !== null) {
      // Android stops timers in the background, so the held player's reports serve as the clock.
      if (Date.now() >= run.retryAt) attempt();
      return;
    }
    // One report proves nothing: it may be the held player's last, or a stalled stream's.
    const moved = run.position !== null && position > run.position;
    run.position = position;
    if (!moved) return;
    run.soundSince ??= Date.now();
    if (Date.now() - run.soundSince >= RECOVERED_AFTER_MS) run.retries = 0;
    after(STALL_MS, failed);
    enter('playing');
    observer.heard();
  }

  const stop = () => end('stopped');

  return {
    phase: () => phase,
    stop,
    start(station) {
      if (run) return;
      const output = openOutput(station, { advanced, failed, paused: stop });
      run = { station, output, retries: 0, position: null, soundSince: null, retryAt: null };
      enter('connecting');
      attempt();
    },
    update(station) {
      if (!run) return;
      run.station = station;
      run.output.describe(station);
    },
  };
}
