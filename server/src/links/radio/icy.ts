import { excerpt } from '@rpg/contract/text';
import { decodeHTMLStrict } from 'entities';
import iconv from 'iconv-lite';

export const ICY_BLOCK_UNIT = 16;

// Nothing is escaped, so a title ends only where another field or the block's padding begins.
const STREAM_TITLE = /StreamTitle='(.*?)';(?=\w+='|\0|$)/s;
// Stations send a lone dash when the artist and the song are both blank.
const BLANK = /^[\s-]*$/;

/** The metadata blocks of a stream that has one after every `interval` bytes of audio. */
export async function* metadataBlocks(
  stream: AsyncIterable<Buffer> | Iterable<Buffer>,
  interval: number,
): AsyncGenerator<Buffer> {
  let audioLeft = interval;
  let held: Buffer = Buffer.alloc(0);
  for await (const chunk of stream) {
    held = Buffer.concat([held, chunk]);
    for (;;) {
      const skipped = Math.min(audioLeft, held.length);
      audioLeft -= skipped;
      held = held.subarray(skipped);
      const end = 1 + (held[0] ?? 0) * ICY_BLOCK_UNIT;
      if (held.length < end) break;
      yield held.subarray(1, end);
      held = held.subarray(end);
      audioLeft = interval;
    }
  }
}

export function titleOf(block: Buffer, encoding = 'utf8'): string | null {
  const written = STREAM_TITLE.exec(iconv.decode(block, encoding))?.[1] ?? '';
  const title = decodeHTMLStrict(written).trim();
  return BLANK.test(title) ? null : excerpt(title, 300);
}
