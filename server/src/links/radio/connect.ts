import type { LookupAddress } from 'node:dns';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { connect as connectTcp, isIP, type LookupFunction, type Socket } from 'node:net';
import { Duplex } from 'node:stream';
import { connect as connectTls } from 'node:tls';

const SHOUTCAST_1 = 'ICY';

export const hostOf = (url: URL): string => url.hostname.replace(/^\[|\]$/g, '');
export const portOf = (url: URL): number =>
  Number(url.port || (url.protocol === 'https:' ? 443 : 80));

/** SHOUTcast 1 answers "ICY 200 OK", which Node's HTTP parser refuses. */
async function* withHttpStatusLine(socket: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let start: Buffer | null = Buffer.alloc(0);
  for await (const chunk of socket) {
    if (!start) {
      yield chunk;
      continue;
    }
    start = Buffer.concat([start, chunk]);
    if (start.length < SHOUTCAST_1.length) continue;
    const isIcy = start.toString('latin1', 0, SHOUTCAST_1.length) === SHOUTCAST_1;
    yield isIcy
      ? Buffer.concat([Buffer.from('HTTP/1.0'), start.subarray(SHOUTCAST_1.length)])
      : start;
    start = null;
  }
}

/** Dials only the addresses that were checked, since a second look-up could give others. */
function dial(url: URL, addresses: LookupAddress[]): Socket {
  const lookup: LookupFunction = (_, __, answer) => process.nextTick(answer, null, addresses);
  const host = hostOf(url);
  const target = { host, port: portOf(url), lookup, autoSelectFamily: true };
  if (url.protocol === 'http:') return connectTcp(target);
  return connectTls({ ...target, servername: isIP(host) ? undefined : host });
}

/** Asks for a stream with its titles, and hangs up afterwards to free the listener's slot. */
export async function listenTo<Result>(
  url: URL,
  addresses: LookupAddress[],
  signal: AbortSignal,
  read: (response: IncomingMessage) => Promise<Result>,
): Promise<Result> {
  signal.throwIfAborted();
  const socket = dial(url, addresses);
  // A reader that waits on a silent socket is woken only by the socket itself.
  const hangUp = () => socket.destroy();
  signal.addEventListener('abort', hangUp);
  try {
    const request = get({
      path: url.pathname + url.search,
      auth: url.username ? decodeURIComponent(`${url.username}:${url.password}`) : undefined,
      // SHOUTcast shows its status page, not the stream, to an agent named Mozilla.
      headers: { Host: url.host, 'Icy-MetaData': '1', 'User-Agent': 'rpg-community' },
      // SHOUTcast ends some header lines without a carriage return.
      insecureHTTPParser: true,
      createConnection: () =>
        Duplex.from({ readable: withHttpStatusLine(socket), writable: socket }),
      signal,
    });
    // Hanging up raises an error after `once` has stopped listening.
    request.on('error', () => undefined);
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    const result = await read(response);
    // To its reader, a response that was cut short looks like one that ended.
    signal.throwIfAborted();
    return result;
  } finally {
    signal.removeEventListener('abort', hangUp);
    hangUp();
  }
}
