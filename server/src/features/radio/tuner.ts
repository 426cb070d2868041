import { setTimeout as delay } from 'node:timers/promises';

import { SECOND } from '../../core/clock';
import { recordLinkResult } from '../../core/link-health';
import type { Services } from '../../core/services';
import type { RadioSettings } from '../../core/settings/radio';
import type { StationReading } from '../../links/radio/station';

const READING_LIFETIME = 10 * SECOND;
/** Once the stream's address is known, a slow station delays an answer by no more than this. */
const PATIENCE = 1.5 * SECOND;

export type Tuner = () => Promise<StationReading>;

/** Each read takes a listener's slot, so all members share one, made only when somebody asks. */
export function createTuner(
  { clock, store, log }: Services,
  { streamUrl, encoding }: RadioSettings,
  signal: AbortSignal,
): Tuner {
  const heard: StationReading = { streamUrl, title: null };
  let readAt: number | null = null;
  let reading: Promise<void> | null = null;

  const onEntry = (entry: string) => void (heard.streamUrl = entry);

  async function read(): Promise<void> {
    const { readStation } = await import('../../links/radio/station');
    let problem: string | null = null;
    try {
      Object.assign(heard, await readStation(streamUrl, { encoding, signal, onEntry }));
    } catch (error) {
      heard.title = null;
      problem = (error as Error).message;
    }
    readAt = clock();
    if (!signal.aborted) await store.write((tx) => recordLinkResult(tx, 'radio', problem));
  }

  return async () => {
    const age = readAt === null ? Infinity : clock() - readAt;
    if (age < READING_LIFETIME) return heard;
    // A title from long ago is worse than none.
    if (age > 6 * READING_LIFETIME) heard.title = null;
    reading ??= read()
      .catch((error: unknown) => log.error({ err: error }, 'radio read failed'))
      .finally(() => (reading = null));
    await (readAt === null
      ? reading
      : Promise.race([reading, delay(PATIENCE, null, { ref: false })]));
    return heard;
  };
}
