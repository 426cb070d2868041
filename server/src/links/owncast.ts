import { z } from 'zod';

const TIMEOUT_MS = 10_000;

const statusSchema = z.discriminatedUnion('online', [
  z.object({ online: z.literal(false) }),
  z.object({
    online: z.literal(true),
    lastConnectTime: z.iso.datetime({ offset: true }),
    streamTitle: z.string().nullish(),
  }),
]);

export interface Broadcast {
  startedAt: number;
  title: string;
}

/** The running broadcast, or null when off the air. Throws when the answer tells neither. */
export async function readBroadcast(
  address: string,
  stopping: AbortSignal,
): Promise<Broadcast | null> {
  const response = await fetch(`${address.replace(/\/+$/, '')}/api/status`, {
    signal: AbortSignal.any([stopping, AbortSignal.timeout(TIMEOUT_MS)]),
  }).catch((cause: unknown) => {
    throw new Error('Owncast did not answer.', { cause });
  });
  if (!response.ok) throw new Error(`Owncast answered with status ${response.status}.`);
  const status = statusSchema.safeParse(await response.json().catch(() => null));
  if (!status.success) throw new Error('The answer is not an Owncast status.');
  if (!status.data.online) return null;
  return {
    startedAt: Date.parse(status.data.lastConnectTime),
    title: status.data.streamTitle ?? '',
  };
}
