import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { z } from 'zod';

import { Refusal } from '../../core/refusal';

const MAX_INFLATED_BYTES = 1024 * 1024;
const NEWLINE = 0x0a;

const headerSchema = z.object({ event_id: z.string().optional(), dsn: z.string().optional() });
const itemHeaderSchema = z.object({ type: z.string(), length: z.int().min(0).optional() });

export interface Envelope {
  header: z.infer<typeof headerSchema>;
  /** Missing where the envelope holds only sessions, attachments and the like. */
  event?: unknown;
}

const unreadable = () => new Refusal('invalid', 'That is not a Sentry envelope.');

export async function inflate(body: Buffer, encoding = 'identity'): Promise<Buffer> {
  if (encoding === 'identity') return body;
  if (encoding !== 'gzip') throw new Refusal('invalid', 'Send the report plain or as gzip.');
  return promisify(gunzip)(body, { maxOutputLength: MAX_INFLATED_BYTES }).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw code === 'ERR_BUFFER_TOO_LARGE'
        ? new Refusal('too_large', 'The report is too large.')
        : unreadable();
    },
  );
}

/** The format: https://develop.sentry.dev/sdk/data-model/envelopes/ */
export function parseEnvelope(bytes: Buffer): Envelope {
  let at = 0;
  function take(length?: number): Buffer {
    const end = length === undefined ? bytes.indexOf(NEWLINE, at) : at + length;
    const part = bytes.subarray(at, end < 0 ? undefined : end);
    at += part.length + 1;
    return part;
  }
  const json = (part: Buffer): unknown => JSON.parse(part.toString());

  try {
    const header = headerSchema.parse(json(take()));
    while (at < bytes.length) {
      const { type, length } = itemHeaderSchema.parse(json(take()));
      const payload = take(length);
      if (type === 'event') return { header, event: json(payload) };
    }
    return { header };
  } catch {
    throw unreadable();
  }
}
