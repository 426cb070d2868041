import { setTimeout as delay } from 'node:timers/promises';

import { SECOND } from '../../core/clock';
import { recordLinkResult } from '../../core/link-health';
import type { Services } from '../../core/services';
import type { RadioSettings } from '../../core/settings/radio';
import type { StationReading } from '../../links/radio/station';

const READING_LIFETIME = 10 * SECOND;
/** Once the stream's address is known, a slow station delays an answer by no more than this. */
const MAX_WAIT = 1.5 * SECOND;

/** Each read takes a listener's slot, so all members share one, made only when somebody asks. */
export function cachedStation(
  { clock, store, log }: Services,
  { streamUrl, encoding }: RadioSettings,
  signal: AbortSignal,
): () => Promise<StationReading> {
  const latest: StationReading = { streamUrl, title: null };
  let readAt: number | null = null;
  let reading: Promise<void> | null = null;

  const onEntry = (entry: string) => void (latest.streamUrl = entry);

  async function read(): Promise<void> {
    const { readStation } = await import('../../links/radio/station');
    let problem: string | null = null;
    try {
      Object.assign(latest, await readStation(streamUrl, { encoding, signal, onEntry }));
    } catch (error) {
      latest.title = null;
      problem = (error as Error).message;
    }
    readAt = clock();
    if (!signal.aborted) await store.write((tx) => recordLinkResult(tx, 'radio', problem));
  }

  return async () => {
    const age = readAt === null ? Infinity : clock() - readAt;
    if (age < READING_LIFETIME) return latest;
    // A title from long ago is worse than none.
    if (age > 6 * READING_LIFETIME) latest.title = null;
    reading ??= read()
      .catch((error: unknown) => log.error({ err: error }, 'radio read failed'))
      .finally(() => (reading = null));
    await (readAt === null
      ? reading
      : Promise.race([reading, delay(MAX_WAIT, null, { ref: false })]));
    return latest;
  };
}
