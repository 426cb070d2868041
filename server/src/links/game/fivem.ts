import { createSocket } from 'node:dgram';
import { once } from 'node:events';

const REQUEST = Buffer.from('\xff\xff\xff\xffgetinfo xxx', 'latin1');
const ANSWER_HEADER = Buffer.from('\xff\xff\xff\xffinfoResponse\n', 'latin1');

interface FivemAddress {
  host: string;
  port: number;
}

/** The server's variables, such as `clients`, or null when the packet goes unanswered. */
async function getInfo({ host, port }: FivemAddress, timeoutMs: number) {
  const socket = createSocket('udp4');
  const signal = AbortSignal.timeout(timeoutMs);
  // A name that resolves after the timeout fails on a socket that nobody waits for.
  socket.on('error', () => undefined);
  try {
    socket.connect(port, host);
    await once(socket, 'connect', { signal });
    socket.send(REQUEST);
    const [packet] = (await once(socket, 'message', { signal })) as [Buffer];
    if (!packet.subarray(0, ANSWER_HEADER.length).equals(ANSWER_HEADER)) return null;
    const pairs = packet.toString('utf8', ANSWER_HEADER.length).matchAll(/\\([^\\]*)\\([^\\]*)/g);
    return new Map([...pairs].map(([, key, value]) => [key, value]));
  } catch {
    return null;
  } finally {
    socket.close();
  }
}

async function readVersion({ host, port }: FivemAddress, timeoutMs: number) {
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(`http://${host}:${port}/info.json`, { signal, redirect: 'error' });
    const { server } = (await response.json()) as { server?: unknown };
    return typeof server === 'string' ? server : undefined;
  } catch {
    return undefined;
  }
}

/** gamedig calls a FiveM server down when its HTTP port is closed, which only hides the version. */
export async function queryFivem(address: FivemAddress, attempts: number, timeoutMs: number) {
  for (let attempt = 0; attempt < attempts; attempt++) {
    const info = await getInfo(address, timeoutMs);
    if (!info) continue;
    return {
      name: info.get('hostname'),
      numplayers: info.get('clients'),
      maxplayers: info.get('sv_maxclients'),
      version: await readVersion(address, timeoutMs),
    };
  }
  return null;
}
