import { expect, test } from 'vitest';

import { connectSocket } from '../../../testing/client';
import { testCommunity } from '../../../testing/test-community';
import { issueWebToken } from '../integrity';
import { signToken } from '../tokens';

test('a token that 1.0.0 issued is told to update, and the session outlives it', async () => {
  const community = await testCommunity();
  const ann = await community.member('Ann');
  const { settings, secrets } = community.services;
  const { app, web } = settings.current;
  const readMe = (token) => ann.send('GET', '/me', undefined, { 'x-app-integrity': token });

  for (const build of [
    { app: app.id, version: '9.0.0', build: 'build-0a1b2c3d' },
    { app: 'web', version: '1.0.0', build: `web-${web.tokenGeneration}` },
  ]) {
    const integrity = signToken(secrets.integrityKey, { ...build, crashKey: secrets.crashKey });
    expect(await readMe(integrity)).toMatchObject({
      status: 426,
      body: { error: 'update_required' },
    });
    await expect(
      connectSocket(community.url, { token: ann.token, integrity }),
    ).rejects.toMatchObject({ error: 'update_required' });
  }
  expect((await readMe(issueWebToken('1.0.0', settings.current, secrets))).status).toBe(200);
});
