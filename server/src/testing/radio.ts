import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { type AddressInfo, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** Answers each path with its bytes: a string ends the connection, and a buffer keeps it open. */
export async function testStation(answers: Record<string, string | Buffer>) {
  const open = new Set<Socket>();
  const asked: string[] = [];
  const server = createServer((socket) => {
    open.add(socket.on('close', () => open.delete(socket)).on('error', () => {}));
    socket.on('data', (request) => {
      const path = String(request).split(' ')[1]!;
      asked.push(path);
      const answer = answers[path];
      if (typeof answer === 'string') socket.end(answer);
      else if (answer) socket.write(answer);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const hangUp = () => open.forEach((socket) => socket.destroy());
  onTestFinished(() => void (hangUp(), server.close()));
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    open,
    asked,
    hangUp,
    send: (bytes: Buffer | string) => open.forEach((socket) => socket.write(bytes)),
  };
}

/** An audio player: no headers, and it keeps all that it hears. */
export async function testPlayer(url: string, options = {}, ask = get) {
  const request = ask(url, { agent: false, ...options }).on('error', () => {});
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const chunks: Buffer[] = [];
  response.on('data', (chunk) => chunks.push(chunk)).on('error', () => {});
  const stop = () => void request.destroy();
  onTestFinished(stop);
  return {
    response,
    status: response.statusCode,
    stop,
    heard: () => Buffer.concat(chunks),
    ended: new Promise((resolve) => response.on('close', resolve)),
  };
}

function checksum(page: Buffer): number {
  let crc = 0;
  for (const byte of page) {
    crc ^= byte << 24;
    for (let bit = 0; bit < 8; bit++) crc = (crc << 1) ^ (crc < 0 ? 0x04c11db7 : 0);
  }
  return crc >>> 0;
}

/** One Ogg page. With `goesOn` its packet continues on the next, and the body is whole segments. */
export function oggPage(body: Buffer, { first = false, position = 0, goesOn = false } = {}) {
  const full = Array(Math.floor(body.length / 255)).fill(255);
  const table = goesOn ? full : [...full, body.length % 255];
  const page = Buffer.concat([Buffer.alloc(26), Buffer.from([table.length, ...table]), body]);
  page.write('OggS');
  page[5] = first ? 2 : 0;
  page.writeBigInt64LE(BigInt(goesOn ? -1 : position), 6);
  page.writeUInt32LE(checksum(page), 22);
  return page;
}

export function oggComments(fields: string[], prefix = '\x03vorbis'): Buffer {
  const number = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
  const sized = (text: string) => [number(Buffer.byteLength(text)), Buffer.from(text)];
  return Buffer.concat([
    Buffer.from(prefix, 'latin1'),
    ...sized('encoder'),
    number(fields.length),
    ...fields.flatMap(sized),
  ]);
}

export const oggHeaders = (fields: string[], prefix?: string): Buffer =>
  Buffer.concat([
    oggPage(Buffer.from('\x01vorbis'), { first: true }),
    oggPage(oggComments(fields, prefix)),
  ]);
