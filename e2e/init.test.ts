import { spawn } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { testWebsite } from '../server/src/testing/website/test-website';

const COMMAND = join(import.meta.dirname, '../bin/rpg-community.js');
const [ENTER, DOWN] = ['\r', '\x1b[B'];

/** util-linux's `script` gives the command a terminal. */
function initInTerminal(options = '') {
  const cwd = mkdtempSync(join(tmpdir(), 'rpg-init-'));
  const line = `stty cols 200; exec '${process.execPath}' '${COMMAND}' init data ${options}`;
  const env = { ...process.env, PORT: '0', DATABASE_URL: '' };
  const child = spawn('script', ['-qefc', line, '/dev/null'], { cwd, env });
  onTestFinished(() => {
    child.kill();
    rmSync(cwd, { recursive: true, force: true, maxRetries: 5 });
  });
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  const screen = () => stripVTControlCharacters(output);
  const shows = (text) => expect.poll(screen, { timeout: 60_000 }).toMatch(text);
  async function answer(prompt, keys) {
    await shows(prompt);
    output = '';
    child.stdin.write(keys + ENTER);
  }
  return {
    answer,
    shows,
    screen,
    settings: () => readFileSync(join(cwd, 'data/community.yaml'), 'utf8'),
  };
}

it.runIf(process.platform === 'linux')(
  'init asks, tries each answer, and ends with the address of a connected community',
  async () => {
    const website = await testWebsite();
    website.addMember('Ann');
    const { answer, shows, screen, settings } = initInTerminal();
    await answer("? The community's name", 'Bay: #1');
    await answer('? Its colour', '#C2185B');
    await answer('? Its language', '');
    await answer('? Where are', DOWN);
    await answer("? The board's address", website.url);
    await answer('? The secret', 'not-the-secret-of-the-board');
    await answer(/FAILED website.bridge.secret[^]*\? What now/, '');
    await answer('? Where are', '');
    await answer("? The board's address", '');
    await answer('? The secret', website.secret);
    await answer(/accounts: 1 read[^]*\? Which game/, '');
    await answer("? The radio's stream", '');
    await answer('? Start it?', '');
    await shows('first sync: all 1 accounts are in');
    await shows('import: 100% of the posts');

    const [, url] = /Open (\S+)/.exec(screen());
    const manifest = await (await fetch(`${url}/manifest.webmanifest`)).json();
    expect(manifest).toMatchObject({ name: 'Bay: #1', theme_color: '#c2185b' });
    expect(settings()).toMatch(/^# game:\n# {3}type:/m);
  },
);

it.runIf(process.platform === 'linux')('init --yes asks nothing', async () => {
  const { shows, settings } = initInTerminal('--yes');
  await shows('3. Start it');
  expect(settings()).toContain('name: My Roleplay Community');
});
