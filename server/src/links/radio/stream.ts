import { icySplitter, titleOf } from './icy';
import { oggSplitter } from './ogg';
import type { StreamPart } from './parts';

interface StreamFormat {
  contentType: string;
  /** The `icy-metaint` header. */
  interval: number;
  encoding?: string;
}

/** A new listener gets the title in the first block, or soon after. Empty blocks mean "unchanged". */
const BLOCKS_TO_TRY = 2;

/** A station's sound, free of the metadata between it, and its titles. */
export async function* streamParts(
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
  { contentType, interval, encoding }: StreamFormat,
): AsyncGenerator<StreamPart> {
  const asItIs = (audio: Buffer) => [{ audio }];
  const hasBlocks = Number.isInteger(interval) && interval > 0;
  const isOgg = /ogg|opus/.test(contentType);
  const splitBlocks = hasBlocks ? icySplitter(interval) : asItIs;
  const splitAudio = isOgg ? oggSplitter() : asItIs;
  let triesLeft = isOgg ? 0 : BLOCKS_TO_TRY;

  if (!hasBlocks && !isOgg) yield { title: null };
  for await (const chunk of chunks) {
    for (const part of splitBlocks(chunk)) {
      if ('audio' in part) {
        yield* splitAudio(part.audio);
      } else if (part.block.length > 0) {
        triesLeft = 0;
        yield { title: titleOf(part.block, encoding) };
      } else if (--triesLeft === 0) {
        yield { title: null };
      }
    }
  }
}
