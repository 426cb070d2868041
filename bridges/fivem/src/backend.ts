import { request as plainRequest } from 'node:http';
import { request as secureRequest } from 'node:https';

import type { CallInput } from '@rpg/contract/call';
import type { linkByCode } from '@rpg/contract/game-links';

const TIMEOUT_MS = 10_000;
const PRIVATE_HOST =
  /^(localhost|\[::1]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

interface Backend {
  url: string;
  ingestKey: string;
}

export interface Reply {
  status: number;
  body: { username?: string; error?: string; message?: string };
}

function endpointOf({ url, ingestKey }: Backend): URL {
  if (!url || !ingestKey) throw new Error('Set rpg_link_url and rpg_link_key in server.cfg.');
  const endpoint = new URL(`${url.replace(/\/+$/, '')}/ingest/game-links`);
  if (endpoint.protocol === 'https:' || PRIVATE_HOST.test(endpoint.hostname)) return endpoint;
  throw new Error('Use https:// in rpg_link_url, or the ingest key would travel readable.');
}

/** FiveM's Node 16 has no fetch. */
export const postLink = (backend: Backend, link: CallInput<typeof linkByCode>['body']) =>
  new Promise<Reply>((resolve, reject) => {
    const endpoint = endpointOf(backend);
    const send = endpoint.protocol === 'https:' ? secureRequest : plainRequest;
    const headers = {
      authorization: `Bearer ${backend.ingestKey}`,
      'content-type': 'application/json',
    };
    const options = { method: 'POST', headers, timeout: TIMEOUT_MS, agent: false };
    const request = send(endpoint, options, (response) => {
      const status = response.statusCode ?? 0;
      let text = '';
      response.setEncoding('utf8');
      response.on('data', (chunk: string) => (text += chunk));
      response.on('error', reject);
      response.on('end', () => {
        try {
          resolve({ status, body: { ...JSON.parse(text) } });
        } catch {
          reject(new Error(`rpg_link_url answered ${status}, and is not the app's server.`));
        }
      });
    });
    request.on('timeout', () => request.destroy(new Error('The server did not answer in time.')));
    request.on('error', reject);
    request.end(JSON.stringify(link));
  });
