// The layout of a page is in RFC 3533, section 6.
import type { StreamPart } from './parts';
import { cleanTitle } from './title';

const CAPTURE = Buffer.from('OggS\0');
const FLAGS_AT = 5;
const GRANULE_AT = 6;
const SEGMENTS_AT = 26;
const TABLE_AT = 27;
const BEGINS_STREAM = 2;
/** Headers may hold a cover picture. */
export const MAX_HEADER_BYTES = 1024 * 1024;

const bodyStart = (page: Buffer) => TABLE_AT + (page[SEGMENTS_AT] ?? 0);

/** Whole pages. Bytes that belong to none are dropped. */
function pageSplitter(): (chunk: Buffer) => Generator<Buffer> {
  let held: Buffer = Buffer.alloc(0);
  return function* (chunk) {
    held = Buffer.concat([held, chunk]);
    for (;;) {
      const start = held.indexOf(CAPTURE);
      held = held.subarray(start < 0 ? 1 - CAPTURE.length : start);
      const table = held.subarray(TABLE_AT, bodyStart(held));
      const end = table.reduce((sum, size) => sum + size, bodyStart(held));
      if (held.length < end) return;
      yield held.subarray(0, end);
      held = held.subarray(end);
    }
  };
}

/** Vorbis, Opus and FLAC hold the same list of comments, each behind a prefix of its own. */
function commentsStart(packet: Buffer): number | null {
  const prefix = ['\x03vorbis', 'OpusTags'].find(
    (text) => packet.toString('latin1', 0, text.length) === text,
  );
  const isFlacComment = ((packet[0] ?? 0) & 0x7f) === 4;
  return prefix?.length ?? (isFlacComment ? 4 : null);
}

/** "Artist - Title", from a stream's second packet. */
export function commentTitle(packet: Buffer): string | null {
  const start = commentsStart(packet);
  if (start === null) return null;
  let at = start;
  function number(): number {
    at += 4;
    return at <= packet.length ? packet.readUInt32LE(at - 4) : 0;
  }
  function field(): Buffer {
    const length = number();
    return packet.subarray(at, (at += length));
  }

  field(); // The encoder's name.
  const found: Record<string, string | undefined> = {};
  for (let left = number(); left > 0 && at < packet.length; left--) {
    const [, name, value] = /^(artist|title)=(.*)/is.exec(field().toString()) ?? [];
    if (name && at <= packet.length) found[name.toLowerCase()] ??= value?.trim();
  }
  return cleanTitle([found.artist, found.title].filter(Boolean).join(' - '));
}

/** Each song of an Ogg station is a stream of its own: header pages with the title, then sound. */
export function oggSplitter(): (chunk: Buffer) => Generator<StreamPart> {
  const pagesOf = pageSplitter();
  let headers: { bodies: Buffer[]; bytes: number } | null = null;
  return function* (chunk) {
    for (const page of pagesOf(chunk)) {
      if (page[FLAGS_AT]! & BEGINS_STREAM) {
        headers = { bodies: [], bytes: 0 };
        yield { audio: page, header: 'first' };
        continue;
      }
      // A header page has position 0, or -1 while its packet goes on.
      if (headers && page.readBigInt64LE(GRANULE_AT) <= 0n) {
        headers.bodies.push(page.subarray(bodyStart(page)));
        headers.bytes += page.length;
        if (headers.bytes > MAX_HEADER_BYTES) throw new Error('The Ogg headers are over 1 MB.');
        yield { audio: page, header: 'next' };
        continue;
      }
      if (headers) yield { title: commentTitle(Buffer.concat(headers.bodies)) };
      headers = null;
      yield { audio: page };
    }
  };
}
