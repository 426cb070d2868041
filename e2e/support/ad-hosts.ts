import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { onTestFinished } from 'vitest';

import { webCommunity } from './community';
import { memberPhone } from './phone';

/** The example names exist only in Chromium's resolver, which resolves nothing else. */
export function exampleHosts(adHostRule = '~NOTFOUND') {
  const rules = `MAP app.example.com 127.0.0.1, MAP ads.example.com ${adHostRule}, MAP * ~NOTFOUND`;
  return ['--no-proxy-server', `--host-resolver-rules=${rules}`];
}

export async function listenOnLoopback(answer: RequestListener, port = 0) {
  const server = createServer(answer).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const close = () => server.close().closeAllConnections();
  onTestFinished(close);
  return { port: (server.address() as any).port as number, close };
}

/** A community with the member ann. Its own probe of a separate host stays on loopback. */
export async function adCommunity({ separateHost = false } = {}) {
  const community = await webCommunity();
  if (separateHost) {
    const ads = { host: 'http://ads.example.com', probeUrl: `${community.url}/health` };
    community.setSettings({ ads });
  }
  const ann = await community.member('ann');
  const url = `http://app.example.com:${community.port}`;
  return {
    community,
    ann,
    isFlagged: async () => (await ann.get('/me')).body.adblockFlag,
    phone: (options = {}) => memberPhone({ url }, 'ann', { args: exampleHosts(), ...options }),
  };
}
