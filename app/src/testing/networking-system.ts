// React Native's own XMLHttpRequest, over a stand-in for its native Networking module. Like
// NetworkingModule.kt and RCTNetworking.mm, it tells the headers, the body and the end apart.

import { get } from 'node:http';

import { DeviceEventEmitter, NativeModules } from 'react-native';

const requests = new Map<number, any>();
let lastId = 0;

function sendRequest({ url }, giveId): void {
  const id = ++lastId;
  const emit = (event, ...data) =>
    requests.has(id) && DeviceEventEmitter.emit(event, [id, ...data]);
  const complete = (error) => {
    emit('didCompleteNetworkResponse', error?.message ?? null, false);
    requests.delete(id);
  };
  const request = get(url, { agent: false }, (response) => {
    emit('didReceiveNetworkResponse', response.statusCode, response.headers, url);
    response.toArray().then((chunks) => {
      emit('didReceiveNetworkData', Buffer.concat(chunks).toString('base64'));
      complete(null);
    }, complete);
  });
  requests.set(id, request.on('error', complete));
  giveId(id);
}

function abortRequest(id): void {
  const request = requests.get(id);
  requests.delete(id);
  request?.destroy();
}

export function installXmlHttpRequest(): void {
  // The API client stays on Node's HTTP, which axios chooses only if it loads first.
  require('axios');
  Object.assign(NativeModules.Networking, { sendRequest, abortRequest });
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
}
