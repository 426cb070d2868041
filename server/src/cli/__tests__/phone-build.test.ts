import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { expect, it } from 'vitest';

import { packageFile } from '../../core/package-files';
import { discPicture, inspectPicture } from '../../testing/pictures';
import { testCommunity } from '../../testing/test-community';
import { writePhoneBuild } from '../phone-build';

const OPTIONS = { url: 'https://bay.example.org/', appVersion: '1.2.0' };

it("gives Expo the community's name, id, icons and token", { timeout: 120_000 }, async () => {
  const community = await testCommunity({ files: { 'logo.png': await discPicture(512, '#fff') } });
  const app = join(community.dir, 'app');
  const write = (options = OPTIONS) => writePhoneBuild(community.dir, app, options);
  await expect(write()).rejects.toThrow('Set app.id');
  const name = `Bay's "$City"`;
  const brand = { color: '#c2185b', logo: 'logo.png' };
  community.setSettings({ name, brand, app: { id: 'org.example.bay' } });
  await expect(write({ ...OPTIONS, url: 'http://bay.example.org' })).rejects.toThrow('https://');
  await write();

  for (const part of ['app.config.ts', 'package.json', 'plugins'])
    cpSync(packageFile('app', part), join(app, part), { recursive: true });
  symlinkSync(packageFile('node_modules'), join(app, 'node_modules'));
  const command = [packageFile('node_modules', 'expo', 'bin', 'cli'), 'config', '--json'];
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(String(execFileSync(process.execPath, command, { cwd: app, env })));
  expect(config).toMatchObject({
    name,
    version: '1.2.0',
    primaryColor: '#c2185b',
    android: { package: 'org.example.bay' },
    ios: { bundleIdentifier: 'org.example.bay' },
  });
  const icon = { width: 1024, hasAlpha: false, centre: '#ffffff', edge: '#c2185b' };
  expect(await inspectPicture(join(app, config.icon))).toEqual(icon);
  const pictures = new Set(JSON.stringify(config).match(/\.\/branding\/[\w-]+\.png/g));
  expect(pictures.size).toBe(6);
  for (const path of pictures) await inspectPicture(join(app, path));

  const settings = parseEnv(readFileSync(join(app, '.env.local'), 'utf8'));
  expect(settings.EXPO_PUBLIC_SERVER_URL).toBe('https://bay.example.org');
  const headers = { 'x-app-integrity': settings.EXPO_PUBLIC_INTEGRITY_TOKEN };
  expect((await fetch(`${community.url}/api/community`, { headers })).status).toBe(200);
});
