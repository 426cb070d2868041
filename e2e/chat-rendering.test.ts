import { expect, test } from 'vitest';

import { webCommunity } from './support/community';
import { memberPhone, shown } from './support/phone';

test('a full chatbox renders one row for each incoming message', async () => {
  const community = await webCommunity();
  const bob = await (await community.member('bob')).connect();
  await community.account('ann');
  const page = await memberPhone(community, 'ann', { path: '/chat' });
  await shown(page, 'Live').waitFor();
  await shown(page, 'No messages yet').waitFor();

  let sent = 0;
  async function receive(count: number) {
    for (const last = sent + count; sent < last;) {
      const text = `Line ${++sent}`;
      await bob.ask('message.send', { channel: 'public', text, clientKey: text });
    }
    await shown(page, `Line ${sent}`).waitFor();
  }
  // The oldest go once there are more than 300.
  await receive(290);
  for (let settling = 0; settling < 5; settling++) await receive(1);

  const engine = await page.context().newCDPSession(page);
  await engine.send('Profiler.enable');
  await engine.send('Profiler.startPreciseCoverage', { callCount: true });
  const renders = [];
  while (sent < 310) {
    await receive(1);
    const { result } = await engine.send('Profiler.takePreciseCoverage');
    const calls = result.flatMap(({ functions }) => functions);
    renders.push(calls.find(({ functionName }) => /\bBubble$/.test(functionName))?.ranges[0].count);
  }
  // Dropping the oldest moves the list, which draws a few neighbours into view, more on a busy machine.
  const rowsOnScreen = await shown(page, /^Line \d+$/).count();
  expect(Math.max(...renders)).toBeLessThan(rowsOnScreen / 2);
  expect(renders.filter((rows) => rows === 1).length).toBeGreaterThan(renders.length / 2);
});
