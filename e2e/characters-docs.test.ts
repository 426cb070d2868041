import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { testCommunity } from '../server/src/testing/test-community';
import { findProgram } from './support/programs';

const manual = readFileSync(new URL('../docs/characters.md', import.meta.url), 'utf8');
const example = (language) => manual.split(`\`\`\`${language}\n`)[1].split('```')[0];

it("the manual's curl example sends a character and answers as printed", async () => {
  findProgram(['curl'], 'curl');
  const community = await testCommunity();
  const member = await community.member('ann', { id: '42' });
  const { stdout } = await promisify(execFile)('sh', ['-c', example('sh')], {
    env: {
      PATH: process.env.PATH,
      SERVER: community.url,
      INGEST_KEY: community.services.secrets.ingestKey,
    },
  });
  expect(JSON.parse(stdout)).toEqual(JSON.parse(example('json')));
  expect((await member.get('/characters')).body.items).toMatchObject([
    { name: 'Penny Pretend', money: 3_000_000_000 },
  ]);
});
