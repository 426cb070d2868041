import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { z } from 'zod';

const REQUEST = Buffer.from('\xff\xff\xff\xffgetinfo xxx', 'latin1');
const ANSWER_HEADER = Buffer.from('\xff\xff\xff\xffinfoResponse\n', 'latin1');

interface FivemAddress {
  host: string;
  port: number;
  withNames?: boolean;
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

const infoSchema = z.object({ server: z.string() });
// The entries also hold licences and addresses, which go no further than this.
const playersSchema = z.array(z.object({ name: z.string() }));

async function readJson<Value>(url: string, schema: z.ZodType<Value>, timeoutMs: number) {
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    return schema.parse(await (await fetch(url, { signal, redirect: 'error' })).json());
  } catch {
    return undefined;
  }
}

/** gamedig calls a FiveM server down when its HTTP port is closed, which hides only version and names. */
export async function queryFivem(address: FivemAddress, attempts: number, timeoutMs: number) {
  for (let attempt = 0; attempt < attempts; attempt++) {
    const info = await getInfo(address, timeoutMs);
    if (!info) continue;
    const origin = `http://${address.host}:${address.port}`;
    const [details, players] = await Promise.all([
      readJson(`${origin}/info.json`, infoSchema, timeoutMs),
      address.withNames ? readJson(`${origin}/players.json`, playersSchema, timeoutMs) : undefined,
    ]);
    return {
      name: info.get('hostname'),
      numplayers: info.get('clients'),
      maxplayers: info.get('sv_maxclients'),
      version: details?.server,
      players,
    };
  }
  return null;
}
