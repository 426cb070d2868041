import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** A loopback relay to a database that can go silent, as a lost machine does: no data, no reset. */
export async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const port = Number(url.port);
  const sockets = new Set<Socket>();
  const carried = new Set<Socket>();
  let silent = false;
  let lastWords: string | undefined;

  function silence(): void {
    silent = true;
    carried.clear();
  }

  function carry(from: Socket, to: Socket): void {
    sockets.add(from.on('error', () => {}));
    if (!silent) carried.add(from);
    from.on('close', () => carried.has(from) && to.end());
    from.on('end', () => carried.has(from) && to.end());
    from.on('data', (data) => {
      if (lastWords && data.includes(lastWords)) silence();
      if (carried.has(from)) to.write(data);
    });
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (near) => {
    const far = connect({ port, host: '127.0.0.1', noDelay: true });
    carry(near, far);
    carry(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  url.port = String((server.address() as AddressInfo).port);

  return {
    url: url.href,
    isSilent: () => silent,
    /** Goes silent instead of carrying this text. */
    silenceAt: (text: string) => void (lastWords = text),
    /** Carries new connections. The old ones stay silent for ever. */
    resume() {
      [silent, lastWords] = [false, undefined];
    },
  };
}
