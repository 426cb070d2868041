import { decodeHTMLStrict } from 'entities/decode';
import iconv from 'iconv-lite';

import { cleanTitle } from './title';

export const ICY_BLOCK_UNIT = 16;

// Nothing is escaped, so a title ends only where another field or the block's padding begins.
const TITLE_END = /';(?=\w+='|\0|$)/;
const TITLE_START = "StreamTitle='";

type IcyPart = { audio: Buffer } | { block: Buffer };

/** Takes apart a stream that has a metadata block after every `interval` bytes of audio. */
export function icySplitter(interval: number): (chunk: Buffer) => Generator<IcyPart> {
  let audioLeft = interval;
  let held: Buffer = Buffer.alloc(0);
  return function* (chunk) {
    held = held.length > 0 ? Buffer.concat([held, chunk]) : chunk;
    for (;;) {
      const audio = held.subarray(0, audioLeft);
      audioLeft -= audio.length;
      held = held.subarray(audio.length);
      if (audio.length > 0) yield { audio };
      const end = 1 + (held[0] ?? 0) * ICY_BLOCK_UNIT;
      if (held.length < end) return;
      yield { block: held.subarray(1, end) };
      held = held.subarray(end);
      audioLeft = interval;
    }
  };
}

export function titleOf(block: Buffer, encoding = 'utf8'): string | null {
  const text = iconv.decode(block, encoding);
  const start = text.indexOf(TITLE_START);
  const rest = text.slice(start + TITLE_START.length);
  const end = rest.search(TITLE_END);
  return start < 0 || end < 0 ? null : cleanTitle(decodeHTMLStrict(rest.slice(0, end)));
}
