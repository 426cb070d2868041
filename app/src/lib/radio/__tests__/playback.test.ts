import { createPlayback, RECOVERED_AFTER_MS, RETRY_GAP_MS, STALL_MS } from '../playback';

const STATION = { name: 'Harbour FM', streamUrl: 'https://radio.example/live', title: null };

function started() {
  const output = { play: jest.fn(), hold: jest.fn(), describe: jest.fn(), close: jest.fn() };
  let events;
  const playback = createPlayback((_, given) => ((events = given), output), {
    changed() {},
    heard() {},
  });
  playback.start(STATION);
  const sound = () => [1, 2].forEach(events.advanced);
  const failAndWait = () => (events.failed(), jest.advanceTimersByTime(RETRY_GAP_MS));
  return { playback, output, events, sound, failAndWait };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('playback', () => {
  it('retries 3 times, 5 s apart, and is then unavailable', () => {
    const { playback, output, events } = started();
    for (const tries of [1, 2, 3]) {
      events.failed();
      jest.advanceTimersByTime(4999);
      expect([playback.phase(), output.play.mock.calls.length]).toEqual(['retrying', tries]);
      jest.advanceTimersByTime(1);
    }
    events.failed();
    jest.runAllTimers();
    expect(playback.phase()).toBe('unavailable');
    expect(output.play).toHaveBeenCalledTimes(4);
    expect(output.close).toHaveBeenCalledTimes(1);
  });

  it('stays stopped when Stop is pressed between two retries', () => {
    const { playback, output, events } = started();
    events.failed();
    playback.stop();
    jest.advanceTimersByTime(60_000);
    events.advanced(5);
    events.failed();
    expect(playback.phase()).toBe('stopped');
    expect(output.play).toHaveBeenCalledTimes(1);
  });

  it('has all three retries again after half a minute of sound', () => {
    const { playback, events, failAndWait } = started();
    [1, 2, 3].forEach(failAndWait);
    for (let second = 0; second <= RECOVERED_AFTER_MS / 1000 + 1; second++) {
      events.advanced(second);
      jest.advanceTimersByTime(1000);
    }
    expect(playback.phase()).toBe('playing');
    [1, 2, 3].forEach(failAndWait);
    expect(playback.phase()).toBe('retrying');
    failAndWait();
    expect(playback.phase()).toBe('unavailable');
  });

  it('gives up on a station that connects and drops again and again', () => {
    const { playback, sound, failAndWait } = started();
    for (let drops = 0; drops < 4; drops++) {
      sound();
      expect(playback.phase()).toBe('playing');
      failAndWait();
    }
    expect(playback.phase()).toBe('unavailable');
  });

  it('counts one failure once, however many events tell of it', () => {
    const { playback, output, events } = started();
    [1, 2, 3, 4, 5].forEach(events.failed);
    expect(playback.phase()).toBe('retrying');
    expect(output.hold).toHaveBeenCalledTimes(1);
  });

  it('retries on time while timers sleep, and not again when they wake', () => {
    const { playback, output, events } = started();
    events.failed();
    for (const second of [1, 2, 3, 4, 5]) {
      expect(output.play).toHaveBeenCalledTimes(1);
      jest.setSystemTime(Date.now() + 1000);
      events.advanced(second);
    }
    events.advanced(5.5);
    jest.advanceTimersByTime(RETRY_GAP_MS);
    expect(output.play).toHaveBeenCalledTimes(2);
    expect(playback.phase()).toBe('retrying');
  });

  it('treats a stream that stalls without an error as failed', () => {
    const { playback, events, sound } = started();
    sound();
    jest.advanceTimersByTime(STALL_MS - 1);
    events.advanced(2);
    jest.advanceTimersByTime(1);
    expect(playback.phase()).toBe('retrying');
  });

  it('retries at the newest address', () => {
    const { playback, output, failAndWait } = started();
    playback.update({ ...STATION, streamUrl: 'https://radio.example/moved' });
    failAndWait();
    expect(output.play).toHaveBeenLastCalledWith('https://radio.example/moved');
  });
});
