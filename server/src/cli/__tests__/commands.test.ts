import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';

import { editSettings } from '../../demo/settings';
import { httpClient } from '../../testing/client';

const MAIN = join(import.meta.dirname, '../main.ts');
const PATIENT = { timeout: 90_000 };

function launch(args, input = '', env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], {
    env: { ...process.env, DATABASE_URL: '', ...env },
  });
  onTestFinished(() => void child.kill());
  const output = { out: '', err: '' };
  child.stdout.on('data', (text) => (output.out += text));
  child.stderr.on('data', (text) => (output.err += text));
  child.stdin.end(input);
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  async function printed(pattern) {
    await expect.poll(() => output.out + output.err, PATIENT).toMatch(pattern);
    return pattern.exec(output.out)[1];
  }
  return { ended, printed, stop: () => (child.kill('SIGTERM'), ended) };
}

const run = (args, input?) => launch(args, input).ended;
const api = (url, token, headers = {}) =>
  httpClient(() => `${url}/api`, { 'x-app-integrity': token, ...headers });
const tokenOf = async (dir) => (await run(['build-token', dir, '--app-version', '1.0.0'])).out;

async function freshFolder() {
  const dir = mkdtempSync(join(tmpdir(), 'rpg-cli-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  expect(await run(['init', dir])).toMatchObject({ code: 0 });
  return dir;
}

describe('the commands', { timeout: 240_000 }, () => {
  it('take an owner from an empty folder to managing members of a running server', async () => {
    const dir = await freshFolder();
    const server = launch(['serve', dir, '--port', '0']);
    const url = await server.printed(/"url":"(.*?)"/);
    const token = await tokenOf(dir);
    expect(token).toMatch(/^[\w.-]+\n$/);
    const signIn = async (password) =>
      (await api(url, token.trim()).post('/session', { username: 'ann', password })).body;

    await run(['user', 'add', dir, 'Ann'], 'first password\n');
    expect((await signIn('first password')).user.role).toBe('player');
    await run(['user', 'groups', dir, 'ann', 'moderators']);
    expect((await signIn('first password')).user.permissions).toEqual(['moderate', 'members']);
    await run(['user', 'role', dir, 'ann', 'admin', '--rank', 'Owner']);
    await run(['user', 'password', dir, 'ann'], 'second password');
    expect((await signIn('first password')).error).toBe('bad_credentials');
    await run(['user', 'ban', dir, 'ann', '--reason', 'Spam', '--until', '2999-01-31']);
    expect(await signIn('second password')).toMatchObject({
      banReason: 'Spam',
      banUntil: '2999-01-31T00:00:00.000Z',
    });
    await run(['user', 'unban', dir, 'ann']);
    expect((await signIn('second password')).user).toMatchObject({
      role: 'admin',
      rank: 'Owner',
      groups: [{ id: 'moderators' }],
    });
    expect(await server.stop()).toMatchObject({ code: 0, err: '' });
  });

  it('answer a mistake with one line', async () => {
    const dir = await freshFolder();
    for (const [args, problem] of [
      [['init', dir], 'already holds a community'],
      [['serve', join(dir, 'absent')], 'the file is missing'],
      [['serve', dir, '--port', '70000'], 'from 0 to 65535'],
      [['build-token', dir, '--app-version', 'one'], 'three numbers'],
      [['user', 'add', dir, 'ann'], 'Give a password'],
      [['user', 'groups', dir, 'ann', 'helprs'], 'community.yaml has: moderators'],
      [['user', 'unban', dir, 'nobody'], 'No account is named'],
    ]) {
      const { code, out, err } = await run(args);
      expect({ code, out, lines: err.trim().split('\n') }).toEqual({
        code: 1,
        out: '',
        lines: [expect.stringContaining(problem)],
      });
    }
  });

  it('check that the separate ad host hands out the ad', async () => {
    const dir = await freshFolder();
    const server = launch(['serve', dir, '--port', '0']);
    editSettings(dir, { 'ads.host': await server.printed(/"url":"(.*?)"/) });
    expect(await run(['check', dir])).toMatchObject({
      code: 0,
      out: expect.stringMatching(/ok +ads: house\.png loads.*\n.* answers/),
    });
    await server.stop();
    expect(await run(['check', dir])).toMatchObject({
      code: 1,
      out: expect.stringMatching(/FAILED +ads: ads\.host: .*could not be reached/),
    });
  });

  it('run a demo that is full from its first answer, and leaves nothing behind', async () => {
    const demo = launch(['demo'], '', { PORT: '0', DATABASE_URL: 'postgres://127.0.0.1:1/real' });
    const dir = await demo.printed(/Data folder: (.*)/);
    const url = await demo.printed(/ready at (\S+)/);
    const password = await demo.printed(/Penny_Pretend +(\S+)/);
    const token = (await tokenOf(dir)).trim();
    const signIn = async (username) =>
      (await api(url, token).post('/session', { username, password })).body;
    const penny = api(url, token, {
      authorization: `Bearer ${(await signIn('Penny_Pretend')).token}`,
    });
    const get = async (path) => (await penny.get(path)).body;

    expect((await signIn('Rex_Rulebreak')).error).toBe('banned');
    expect((await signIn('Hal_Hypothesis')).user.permissions).toEqual(['members', 'push']);
    expect((await signIn('Mia_Madeup')).user.permissions).toEqual(['moderate', 'members']);
    expect(await get('/status')).toMatchObject({ online: true, maxPlayers: 100, stale: false });
    const radio = await get('/radio');
    expect(radio.title).toContain(' - ');
    expect(radio.lastTitles.length).toBeGreaterThan(0);
    expect((await get('/status/history?period=week')).outageCount).toBe(2);
    expect((await get('/status/players')).names.length).toBeGreaterThan(0);
    expect((await get('/chat/public/messages')).next).not.toBeNull();
    expect((await get('/forum/recent')).items).toHaveLength(30);
    expect((await get('/conversations')).unread).toBeGreaterThan(0);

    const ada = api(url, token, { authorization: `Bearer ${(await signIn('Ada_Pretend')).token}` });
    for (const list of [
      'pushes',
      'feedback',
      'feedback?status=handled',
      'reports',
      'audit',
      'crashes',
    ]) {
      expect((await ada.get(`/admin/${list}`)).body.items?.length, list).toBeGreaterThan(0);
    }
    const [push] = (await ada.get('/admin/pushes')).body.items;
    expect(push.figures.delivered).toBeGreaterThan(0);
    const { ads, members } = (await ada.get('/admin/slot-figures')).body;
    expect(ads.filter(({ views, clicks }) => views > 0 && clicks > 0)).toHaveLength(3);
    expect(members).toEqual({ flagged: 2, exempt: 1 });
    expect(await demo.stop()).toMatchObject({ code: 0, err: '' });
    expect(existsSync(dir)).toBe(false);
  });
});
