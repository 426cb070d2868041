import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { inject, onTestFinished } from 'vitest';

import { syncWebsite } from '../../../server/src/testing/linked-community';
import { testCommunity } from '../../../server/src/testing/test-community';
import { configure, takeChanges } from './board';

/** `pass` hands the request to the board. Nothing returned drops the connection. */
type Interception = (pass: () => Promise<Response>) => Promise<Response | void>;

/** Stands between the backend and the board, where a test can hold or lose an action's requests. */
async function startRelay() {
  const interceptions = new Map<string, Interception>();
  const server = createServer(async (incoming, response) => {
    if (incoming.method === 'GET')
      return response
        .writeHead(302, { location: inject('phpbb').url + incoming.url!.slice(1) })
        .end();
    const body = await text(incoming);
    const signed = Object.entries(incoming.headers).filter(([name]) => name.startsWith('x-bridge'));
    const pass = () => fetch(inject('phpbb').url, { method: 'POST', headers: signed, body });
    const answer = await (interceptions.get(JSON.parse(body).action)?.(pass) ?? pass());
    if (!answer) return response.destroy();
    const signature = answer.headers.get('x-bridge-signature') ?? '';
    response.writeHead(answer.status, { 'x-bridge-signature': signature }).end(await answer.text());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/`, interceptions };
}

/** A community that has imported the board. */
export async function linkedCommunity(start = testCommunity) {
  await configure({ flood_interval: 0, pm_max_msgs: 0, edit_time: 0, board_disable: 0 });
  await takeChanges();
  const { url, interceptions } = await startRelay();
  const community = await start({
    settings: { website: { bridge: { url, secret: inject('phpbb').secret } } },
  });
  await syncWebsite(community);
  return {
    community,
    interceptions,
    signIn: ({ username, password }) => community.signIn(username, password),
  };
}
