import { randomUUID } from 'node:crypto';

import { PERMISSIONS } from '@rpg/contract/groups';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { examplePath } from '../../../testing/client';
import { startCommunity, type TestCommunity } from '../../../testing/community';

/** Text that only a holder of the permission may be shown. */
const SECRETS = {
  characters: /Zebulon|7654321/,
  support: /Marmalade/,
  moderate: /Rhubarb/,
};

const keyed = (body: object) => ({ ...body, clientKey: randomUUID() });
let community: TestCommunity;

beforeAll(async () => {
  community = await startCommunity();
  const [root, ann, bob] = [
    await community.admin('root'),
    await community.member('ann'),
    await community.member('bob'),
  ];
  await community.ingest.put('/characters', {
    asOf: new Date().toISOString(),
    characters: [{ id: 'hero', userId: ann.id, name: 'Zebulon_Pike', money: 7654321 }],
  });
  await root.get('/admin/characters/hero');
  await ann.post(
    '/feedback',
    keyed({ type: 'bug', subject: 'Marmalade', text: 'Marmalade again' }),
  );
  await root.patch('/admin/feedback/1', { handled: true });
  await root.patch('/admin/feedback/1', { handled: false });
  const line = await (
    await ann.connect()
  ).ask('message.send', keyed({ channel: 'public', text: 'Rhubarb' }));
  await bob.post('/reports', keyed({ subject: { kind: 'chat', id: line.id }, reason: 'spam' }));
  await (await root.connect()).ask('message.block', { id: line.id });
});
afterAll(() => community.stop());

/** The answers to every read, for each id and search that leads to the member above. */
async function readEverything(reader: any): Promise<string[]> {
  const reads = community.api.calls.filter((call: any) => call.method === 'GET');
  const paths = reads.flatMap((call) =>
    ['id-ann', 'hero', 'public'].map((id) => examplePath(call, id)),
  );
  const searches = ['/admin/users?q=ebulo', '/admin/users?q=ann', '/members?q=ebulo'];
  const answers = [];
  for (const path of new Set([...paths, ...searches]))
    answers.push(`${path} ${JSON.stringify((await reader.get(path)).body)}`);
  return answers;
}

test.each(Object.entries(SECRETS))('without %s, no answer shows its data', async (name, secret) => {
  const others = PERMISSIONS.filter((permission) => permission !== name);
  const shownTo = async (permissions: readonly string[]) =>
    (await readEverything(await community.staff('moe', [...permissions]))).filter((answer) =>
      secret.test(answer),
    );
  expect(await shownTo(others)).toEqual([]);
  expect(await shownTo(PERMISSIONS)).not.toEqual([]);
});
