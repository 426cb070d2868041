import type { IncomingMessage } from 'node:http';

import { stationAddresses } from './addresses';
import { listenTo } from './connect';
import type { StreamPart } from './parts';
import { firstEntry, isHls, isPlaylist, looksLikeHls } from './playlist';

export interface StationStream {
  contentType: string;
  parts: AsyncIterable<StreamPart>;
}

interface OpenOptions {
  encoding?: string;
  signal?: AbortSignal;
  /**
   * Hears what phones can open, even if the stream itself fails: the address
   * given, the stream that its playlist names, or null when only a relay will do.
   */
  onDirectUrl?(url: string | null): void;
}

type Step<Result> = { result: Result } | { hls: true } | { next: URL; isEntry: boolean };

const SILENCE_MS = 8000;
const MAX_HOPS = 6;
const MAX_PLAYLIST_BYTES = 64 * 1024;
/** What a player can join in the middle. WebM and MP4 would need their own headers replayed. */
const RELAYABLE = /^(audio\/(?!webm|mp4)[\w.+-]+|application\/(ogg|octet-stream))$/;

const HLS_PATH_PROBLEM =
  'This is an HLS stream, which Android plays only from an address whose path ends in .m3u8. ' +
  'Use such an address, or give the stream one on your reverse proxy.';
const notRelayable = (format: string) =>
  new Error(
    `${format} cannot be relayed from http://. ` +
      "Use the station's https:// address, or its MP3, AAC or Ogg stream.",
  );

async function readPlaylist(response: IncomingMessage): Promise<string> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of response) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length > MAX_PLAYLIST_BYTES) break;
  }
  return new TextDecoder().decode(bytes);
}

/** Where an answer leads, or null when it is the stream. */
async function leadOf(url: URL, response: IncomingMessage): Promise<Step<never> | null> {
  const { statusCode = 0, headers } = response;
  const contentType = headers['content-type'] ?? '';
  if (statusCode >= 300 && statusCode < 400 && headers.location) {
    return { next: new URL(headers.location, url), isEntry: false };
  }
  if (statusCode !== 200) throw new Error(`${url.host} answered ${statusCode}.`);
  if (isPlaylist(url, contentType)) {
    const playlist = await readPlaylist(response);
    if (isHls(playlist)) return { hls: true };
    const next = firstEntry(playlist, url);
    if (!next) throw new Error('The playlist names no stream.');
    return { next, isEntry: true };
  }
  if (contentType.startsWith('text/html')) {
    throw new Error('The address is a web page, not the stream or its playlist.');
  }
  return null;
}

/** Follows redirects and playlists, and hands the stream to `read`. HLS has none, and gives null. */
export async function openStation<Result>(
  address: string,
  { encoding, signal: stop, onDirectUrl }: OpenOptions,
  read: (stream: StationStream) => Promise<Result>,
): Promise<Result | null> {
  // It brings the tables of every code page, which a community without a radio never needs.
  const { streamParts } = await import('./stream');
  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(), SILENCE_MS);
  const signal = stop ? AbortSignal.any([silence.signal, stop]) : silence.signal;
  const configured = new URL(address);
  const addressesOf = stationAddresses(configured);
  let url = configured;
  let direct = url.protocol === 'https:' ? address : null;

  async function* watched(parts: AsyncIterable<StreamPart>) {
    for await (const part of parts) {
      timer.refresh();
      yield part;
    }
  }

  async function step(response: IncomingMessage): Promise<Step<Result>> {
    const lead = await leadOf(url, response);
    if (lead) return lead;
    onDirectUrl?.(direct);
    // SHOUTcast 1 may name no type.
    const { 'content-type': declared = 'audio/mpeg', 'icy-metaint': interval } = response.headers;
    const contentType = declared.split(';')[0]!.trim().toLowerCase();
    if (!direct && !RELAYABLE.test(contentType)) throw notRelayable('This kind of stream');
    const parts = streamParts(response, { contentType, interval: Number(interval), encoding });
    return { result: await read({ contentType, parts: watched(parts) }) };
  }

  try {
    for (let hop = 0; hop < MAX_HOPS; hop++) {
      const found = await listenTo(url, await addressesOf(url), signal, step);
      if ('result' in found) return found.result;
      if ('hls' in found) {
        if (!direct) throw notRelayable('An HLS stream');
        if (!looksLikeHls(new URL(direct))) throw new Error(HLS_PATH_PROBLEM);
        onDirectUrl?.(direct);
        return null;
      }
      url = found.next;
      // A redirect may be good for one listener only, so players are left to follow their own.
      if (url.protocol !== 'https:') direct = null;
      else if (found.isEntry) direct = url.href;
    }
    throw new Error('The address redirects in a circle.');
  } catch (error) {
    if (url !== configured && !stop?.aborted) onDirectUrl?.(direct);
    if (silence.signal.aborted) throw new Error(`${url.host} did not answer in time.`);
    const { syscall, name, code } = error as NodeJS.ErrnoException;
    // With several addresses to try, the error has no message of its own.
    const unreached = syscall || name === 'AggregateError';
    throw unreached ? new Error(`${url.host} could not be reached (${code}).`) : error;
  } finally {
    clearTimeout(timer);
  }
}

/** How long a stream gets to name its title. */
const TITLE_WAIT_MS = 8000;

/** Listens just long enough to hear the title. Throws when phones could not play the stream. */
export async function readStation(address: string, options: OpenOptions = {}) {
  let directUrl = null as string | null;
  const onDirectUrl = (url: string | null) => void (directUrl = url);
  const title = await openStation(address, { ...options, onDirectUrl }, async ({ parts }) => {
    const deadline = performance.now() + TITLE_WAIT_MS;
    for await (const part of parts) {
      if ('title' in part) return part.title;
      if (performance.now() > deadline) break;
    }
    return null;
  });
  return { directUrl, title };
}
