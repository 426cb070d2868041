import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, it, onTestFinished } from 'vitest';

import { testCommunity } from '../../../testing/test-community';

/** Serves a paused community from a process of its own, which a test can kill. */
async function serveApart({ dir, env, port }) {
  const program = `
    const { openServer } = await import(${JSON.stringify(new URL('../../../server.ts', import.meta.url))});
    const server = await openServer(${JSON.stringify({ dir, env })});
    await server.listen({ port: ${port}, host: '127.0.0.1' });
    process.send('listening');`;
  const child = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', program], {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  await once(child, 'message');
  return child;
}

it('gives each member one of each global push when the server is killed halfway and all are sent again', async () => {
  const community = await testCommunity();
  const admin = await community.admin('root');
  const ann = await community.member('ann');
  const titles = Array.from({ length: 20 }, (_, n) => `Push ${n}`);
  const send = (title) =>
    admin.post('/admin/pushes', { target: 'global', title, body: 'Text', clientKey: title });

  await community.pause();
  const child = await serveApart(community);
  const attempts = titles.map(send);
  await Promise.any(attempts);
  child.kill('SIGKILL');
  await Promise.all([once(child, 'exit'), Promise.allSettled(attempts)]);

  await community.restart();
  await Promise.all(titles.map(send));
  const late = await community.member('late');

  const { items } = (await ann.get('/notifications')).body;
  expect(items.map(({ title }) => title).sort()).toEqual(titles.toSorted());
  expect((await late.get('/notifications')).body.items).toEqual([]);
  expect((await admin.get('/admin/pushes')).body).toMatchObject({ next: null });
});
