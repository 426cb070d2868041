import { phrase } from '@rpg/contract/phrase';
import { excerpt } from '@rpg/contract/text';
import { z } from 'zod';

import { invalidInput, Refusal } from '../../core/refusal';
import type { Envelope } from './envelope';

const MAX_FRAMES = 40;
const MAX_CAUSES = 3;
const UNKNOWN = 'unknown';

const idNeeded = phrase('crashes.idNeeded', 'The event needs an id.');

/** One short line that both databases can hold. Anything but text counts as missing. */
const label = z
  .string()
  .transform((text) =>
    excerpt(text, 160)
      .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
      .trim(),
  )
  .catch('');
const position = z.int().optional().catch(undefined);

const address = z
  .string()
  .regex(/^0x[0-9a-f]{1,16}$/i)
  .toLowerCase()
  .catch('');

/** Drops all but the end of a list before its entries are read. */
const lastOf = <Entry extends z.ZodType>(count: number, entry: Entry) =>
  z
    .preprocess((list) => (Array.isArray(list) ? list.slice(-count) : list), z.array(entry))
    .nullish();

const frameSchema = z.object({
  module: label,
  function: label,
  filename: label,
  package: label,
  lineno: position,
  colno: position,
  instruction_addr: address,
  image_addr: address,
});

// An error's message, breadcrumbs and the rest can hold a member's text, so they are never read.
const exceptionSchema = z.object({
  type: label,
  stacktrace: z.object({ frames: lastOf(MAX_FRAMES, frameSchema) }).nullish(),
});

const eventSchema = z.object({
  event_id: z.string().optional(),
  level: label,
  release: label,
  contexts: z
    .object({
      device: z.object({ model: label }).nullish(),
      os: z.object({ name: label, version: label }).nullish(),
    })
    .nullish(),
  exception: z.object({ values: lastOf(MAX_CAUSES, exceptionSchema) }).nullish(),
});

export interface CrashReport {
  eventId: string;
  appVersion: string;
  device: string;
  stack: string;
  fatal: boolean;
}

const joined = (parts: unknown[], separator: string) => parts.filter(Boolean).join(separator);

function frameLine(frame: z.infer<typeof frameSchema>): string {
  // A query may hold a name or a token, and a folder differs from phone to phone.
  const file = (frame.filename || frame.package).replace(/[?#].*/, '').replace(/.*\//, '');
  const name = joined([frame.module, frame.function], '.') || '?';
  const place = joined([file || UNKNOWN, frame.lineno, frame.colno], ':');
  // A native frame has no name in a release build. Its two addresses lead back to the source.
  const addresses =
    frame.instruction_addr && joined([frame.instruction_addr, frame.image_addr], ' in ');
  return joined([`  at ${name} (${place})`, addresses], ' ');
}

function exceptionText({ type, stacktrace }: z.infer<typeof exceptionSchema>): string {
  const frames = (stacktrace?.frames ?? []).toReversed();
  return [/^[\w$.]+$/.test(type) ? type : 'Error', ...frames.map(frameLine)].join('\n');
}

/** What is kept of an envelope, or null if it tells of no error. */
export function reportOf({ header, event }: Envelope): CrashReport | null {
  if (event === undefined) return null;
  const parsed = eventSchema.safeParse(event);
  if (!parsed.success) throw invalidInput(parsed.error);
  const { event_id, level, release, contexts, exception } = parsed.data;
  if (!exception?.values?.length) return null;

  const eventId = (header.event_id ?? event_id ?? '').replaceAll('-', '').toLowerCase();
  if (!/^[0-9a-f]{32}$/.test(eventId)) throw new Refusal('invalid', idNeeded());
  const system = joined([contexts?.os?.name, contexts?.os?.version], ' ');
  return {
    eventId,
    // A release is named application@version+build.
    appVersion: release.replace(/^.*@|\+.*$/g, '') || UNKNOWN,
    device: joined([contexts?.device?.model, system], ', ') || UNKNOWN,
    stack: exception.values.toReversed().map(exceptionText).join('\nCaused by '),
    fatal: level === 'fatal',
  };
}
