import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { phrase } from '@rpg/contract/phrase';
import { z } from 'zod';

import { checkJsonSize, type JsonLimits } from '../../core/bounded-json';
import { Refusal } from '../../core/refusal';

const MAX_INFLATED_BYTES = 1024 * 1024;
const MAX_ITEMS = 100;
const HEADER_JSON: JsonLimits = { entries: 500, containers: 500, values: 1000 };
/** A native crash lists every thread and every loaded library. */
const EVENT_JSON: JsonLimits = { entries: 5000, containers: 20_000, values: 100_000 };
const NEWLINE = 0x0a;

const headerSchema = z.object({ event_id: z.string().optional(), dsn: z.string().optional() });
const itemHeaderSchema = z.object({ type: z.string(), length: z.int().min(0).optional() });

export interface Envelope {
  header: z.infer<typeof headerSchema>;
  /** Missing where the envelope holds only sessions, attachments and the like. */
  event?: unknown;
}

const reportTooLarge = phrase('crashes.tooLarge', 'The report is too large.');
const notAnEnvelope = phrase('crashes.notAnEnvelope', 'That is not a Sentry envelope.');
const unknownEncoding = phrase('crashes.unknownEncoding', 'Send the report plain or as gzip.');

const tooLarge = () => new Refusal('too_large', reportTooLarge());
const unreadable = () => new Refusal('invalid', notAnEnvelope());

export async function inflate(body: Buffer, encoding = 'identity'): Promise<Buffer> {
  if (encoding === 'identity') return body;
  if (encoding !== 'gzip') throw new Refusal('invalid', unknownEncoding());
  return promisify(gunzip)(body, { maxOutputLength: MAX_INFLATED_BYTES }).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw code === 'ERR_BUFFER_TOO_LARGE' ? tooLarge() : unreadable();
    },
  );
}

function json(part: Buffer, limits: JsonLimits): unknown {
  const text = part.toString();
  checkJsonSize(text, limits);
  return JSON.parse(text);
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

  try {
    const header = headerSchema.parse(json(take(), HEADER_JSON));
    for (let items = 0; at < bytes.length; items++) {
      if (items === MAX_ITEMS) throw tooLarge();
      const { type, length } = itemHeaderSchema.parse(json(take(), HEADER_JSON));
      const payload = take(length);
      if (type === 'event') return { header, event: json(payload, EVENT_JSON) };
    }
    return { header };
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
