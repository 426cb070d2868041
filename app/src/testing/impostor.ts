import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

/** Stands where the server was, as a broken proxy or a captive portal does, until `close`. */
export async function startImpostor(answer: RequestListener) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const real = process.env.EXPO_PUBLIC_SERVER_URL;
  process.env.EXPO_PUBLIC_SERVER_URL = `http://127.0.0.1:${(server.address() as any).port}`;
  const close = () => {
    if (!server.listening) return;
    process.env.EXPO_PUBLIC_SERVER_URL = real;
    server.close().closeAllConnections();
  };
  closers.push(close);
  return { server, close };
}

export const answering =
  (status: number, body: string): RequestListener =>
  (_, response) =>
    response.writeHead(status).end(body);

const closers: (() => void)[] = [];
afterEach(() => closers.splice(0).forEach((close) => close()));
