import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { connect as connectTcp, isIP, type Socket } from 'node:net';
import { Duplex } from 'node:stream';
import { connect as connectTls } from 'node:tls';

const SHOUTCAST_1 = 'ICY';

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

function dial(url: URL): Socket {
  const host = url.hostname.replace(/^\[|\]$/g, '');
  if (url.protocol === 'http:') return connectTcp({ host, port: Number(url.port || 80) });
  if (url.protocol !== 'https:') throw new Error(`${url.href} is not an http(s) address.`);
  const servername = isIP(host) ? undefined : host;
  return connectTls({ host, port: Number(url.port || 443), servername });
}

/** Asks for a stream with its titles, and hangs up afterwards to free the listener's slot. */
export async function listenTo<Result>(
  url: URL,
  signal: AbortSignal,
  read: (response: IncomingMessage) => Promise<Result>,
): Promise<Result> {
  const socket = dial(url);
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
    socket.destroy();
  }
}
