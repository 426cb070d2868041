import type { IncomingMessage } from 'node:http';

import { CLEARTEXT_PROBLEM, isPublicCleartext } from '../../core/settings/radio';
import { listenTo } from './connect';
import { metadataBlocks, titleOf } from './icy';
import { firstEntry, isHls, isPlaylist, looksLikeHls } from './playlist';

export interface StationReading {
  /** What a player can open: the address given, or the stream that its playlist names. */
  streamUrl: string;
  title: string | null;
}

interface ReadOptions {
  encoding?: string;
  signal?: AbortSignal;
  /** Hears each stream that a playlist names, even one that then fails. */
  onEntry?(streamUrl: string): void;
}

type Step = { title: string | null; isHls?: boolean } | { next: URL; isEntry: boolean };

const TIMEOUT_MS = 8000;
const MAX_HOPS = 6;
const MAX_PLAYLIST_BYTES = 64 * 1024;
/** A new listener gets the title in the first block, or soon after. Empty blocks mean "unchanged". */
const BLOCKS_TO_TRY = 2;

async function readTitle(response: IncomingMessage, encoding?: string): Promise<string | null> {
  const interval = Number(response.headers['icy-metaint']);
  if (!Number.isInteger(interval) || interval <= 0) return null;
  let seen = 0;
  for await (const block of metadataBlocks(response, interval)) {
    if (block.length > 0) return titleOf(block, encoding);
    if (++seen === BLOCKS_TO_TRY) break;
  }
  return null;
}

async function readPlaylist(response: IncomingMessage): Promise<string> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of response) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length > MAX_PLAYLIST_BYTES) break;
  }
  return new TextDecoder().decode(bytes);
}

async function step(url: URL, response: IncomingMessage, encoding?: string): Promise<Step> {
  const { statusCode = 0, headers } = response;
  const contentType = headers['content-type'] ?? '';
  if (statusCode >= 300 && statusCode < 400 && headers.location) {
    return { next: new URL(headers.location, url), isEntry: false };
  }
  if (statusCode !== 200) throw new Error(`${url.host} answered ${statusCode}.`);
  if (isPlaylist(url, contentType)) {
    const playlist = await readPlaylist(response);
    if (isHls(playlist)) return { title: null, isHls: true };
    const next = firstEntry(playlist, url);
    if (!next) throw new Error('The playlist names no stream.');
    return { next, isEntry: true };
  }
  if (contentType.startsWith('text/html')) {
    throw new Error('The address is a web page, not the stream or its playlist.');
  }
  return { title: await readTitle(response, encoding) };
}

const HLS_PROBLEM =
  'This is an HLS stream, which Android plays only from an address whose path ends in .m3u8. ' +
  'Use such an address, or give the stream one on your reverse proxy.';

const leadsToCleartext = (from: URL, to: URL): boolean =>
  isPublicCleartext(to.href) || (from.protocol === 'https:' && to.protocol === 'http:');

/** Listens just long enough to hear the title. Throws when phones could not play the stream. */
export async function readStation(
  address: string,
  options: ReadOptions = {},
): Promise<StationReading> {
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  const signal = options.signal ? AbortSignal.any([timeout, options.signal]) : timeout;
  let streamUrl = address;
  let url = new URL(address);
  for (let hop = 0; hop < MAX_HOPS; hop++) {
    const found = await listenTo(url, signal, (response) =>
      step(url, response, options.encoding),
    ).catch((error: NodeJS.ErrnoException) => {
      if (timeout.aborted) throw new Error(`${url.host} did not answer in time.`);
      // With several addresses to try, the error has no message of its own.
      const unreached = error.syscall || error.name === 'AggregateError';
      throw unreached ? new Error(`${url.host} could not be reached (${error.code}).`) : error;
    });
    if ('title' in found) {
      if (found.isHls && !looksLikeHls(new URL(streamUrl))) throw new Error(HLS_PROBLEM);
      return { streamUrl, title: found.title };
    }
    if (leadsToCleartext(url, found.next)) {
      const lead = found.isEntry ? 'The playlist names a stream at' : `${url.host} redirects to`;
      throw new Error(`${lead} ${found.next.origin}. ${CLEARTEXT_PROBLEM}`);
    }
    url = found.next;
    // A redirect may be good for one listener only, so players are left to follow their own.
    if (found.isEntry) {
      streamUrl = url.href;
      options.onEntry?.(streamUrl);
    }
  }
  throw new Error('The address redirects in a circle.');
}
