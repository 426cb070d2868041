import { once } from 'node:events';

import { serverEvent } from '@rpg/contract/call';
import { expect, test } from 'vitest';

import { EVERYONE } from '../../../core/hub';
import { testCommunity } from '../../../testing/test-community';
import { BACKLOG_LIMIT } from '../slow-listeners';

test('a listener that stops reading is dropped at a bounded backlog, while a reader gets everything', async () => {
  const community = await testCommunity();
  const ann = await community.member('Ann');
  const [reader, stalled] = [await ann.connect(), await ann.connect()];
  const { hub } = community.services;
  const held = hub.io.sockets.sockets.get(stalled.id);
  stalled.io.engine.transport.ws.pause();

  const filler = 'x'.repeat(100_000);
  let [sent, longestQueue] = [0, 0];
  // The system's own buffers take the first few megabytes.
  for (; held.connected && sent < 500; sent++) {
    hub.emit(EVERYONE, serverEvent('filler'), filler);
    longestQueue = Math.max(longestQueue, held.conn.writeBuffer.length);
    await once(reader, 'filler');
  }
  stalled.io.engine.transport.ws.terminate();

  expect(held.connected).toBe(false);
  expect(longestQueue * filler.length).toBeLessThan(2 * BACKLOG_LIMIT);
  expect(reader.heard('filler')).toHaveLength(sent);
  expect(reader.connected).toBe(true);
});
