import { excerpt } from '@rpg/contract/text';
import { decodeHTMLStrict } from 'entities';
import iconv from 'iconv-lite';

export const ICY_BLOCK_UNIT = 16;

// Nothing is escaped, so a title ends only where another field or the block's padding begins.
const TITLE_END = /';(?=\w+='|\0|$)/;
const TITLE_START = "StreamTitle='";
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
  const text = iconv.decode(block, encoding);
  const start = text.indexOf(TITLE_START);
  const rest = text.slice(start + TITLE_START.length);
  const end = rest.search(TITLE_END);
  if (start < 0 || end < 0) return null;
  const title = decodeHTMLStrict(rest.slice(0, end))
    .replace(/\p{Cc}/gu, ' ')
    .trim();
  return BLANK.test(title) ? null : excerpt(title, 300);
}
