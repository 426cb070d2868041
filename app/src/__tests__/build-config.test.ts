/** @jest-environment node */
import { execFileSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const APP = join(__dirname, '../..');
const MODULES = join(APP, '../node_modules');
const EXPO = join(MODULES, 'expo/bin/cli');

const PERMISSIONS_IN_USE = {
  ACCESS_NETWORK_STATE: 'offline detection',
  FOREGROUND_SERVICE: 'the radio in the background',
  FOREGROUND_SERVICE_MEDIA_PLAYBACK: 'the radio in the background',
  INTERNET: 'the server',
  MODIFY_AUDIO_SETTINGS: "the radio's audio mode",
  POST_NOTIFICATIONS: 'notifications',
  RECEIVE_BOOT_COMPLETED: 'the background check for notifications after a restart',
  VIBRATE: 'notifications and haptics',
};

const run = (env = {}) => ({
  cwd: APP,
  encoding: 'utf8',
  env: {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...env,
  },
});

const introspect = (env) =>
  JSON.parse(
    execFileSync(process.execPath, [EXPO, 'config', '--type', 'introspect', '--json'], run(env)),
  );

function libraryPermissions() {
  return readdirSync(MODULES)
    .flatMap((name) =>
      name.startsWith('@')
        ? readdirSync(join(MODULES, name)).map((inner) => join(name, inner))
        : name,
    )
    .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifest) => existsSync(manifest))
    .flatMap((manifest) => [
      ...readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

describe('the native configuration', () => {
  let android;
  let ios;
  beforeAll(() => {
    ({ android, ios } = introspect()._internal.modResults);
  });

  it("asks Android only for permissions in use, the libraries' own manifests included", () => {
    const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
    const removed = entries.filter((entry) => entry['tools:node'] === 'remove');
    const asked = new Set([
      ...entries.map((entry) => entry['android:name']),
      ...libraryPermissions(),
    ]);
    removed.forEach((entry) => asked.delete(entry['android:name']));

    expect([...asked].sort()).toEqual(
      Object.keys(PERMISSIONS_IN_USE).map((name) => `android.permission.${name}`),
    );
  });

  it('asks iOS for nothing but the local network, which the development client uses', () => {
    const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(prompts).toEqual(['NSLocalNetworkUsageDescription']);
    expect(ios.entitlements).toEqual({});
  });

  it('lets the radio and the notification check run in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(['audio', 'processing']),
    );
    const [{ service }] = android.manifest.manifest.application;
    expect(service.map((entry) => entry.$['android:foregroundServiceType'])).toEqual([
      'mediaPlayback',
    ]);
  });

  it("keeps the app's data out of Android backups", () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it("takes an owner's name and application id", () => {
    expect(introspect({ RPG_APP_NAME: 'Bay City', RPG_APP_ID: 'org.example.bay' })).toMatchObject({
      name: 'Bay City',
      android: { package: 'org.example.bay' },
      ios: { bundleIdentifier: 'org.example.bay' },
    });
  });
});

describe('the native projects that prebuild writes', () => {
  let project;
  const read = (path) => readFileSync(join(project, path), 'utf8');
  beforeAll(() => {
    project = mkdtempSync(join(tmpdir(), 'rpg-prebuild-'));
    for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
      cpSync(join(APP, name), join(project, name), { recursive: true });
    symlinkSync(MODULES, join(project, 'node_modules'));
    const template = join(MODULES, 'expo/template.tgz');
    execFileSync(process.execPath, [EXPO, 'prebuild', '--no-install', '--template', template], {
      ...run({ RPG_APPLE_TEAM_ID: 'ABCDE12345' }),
      cwd: project,
    });
  }, 300_000);
  afterAll(() => rmSync(project, { recursive: true }));

  it('use the scene life cycle, and still start JavaScript for the background task', () => {
    expect(read('ios/RPGCommunity/Info.plist')).toContain('EXExpoAppSceneDelegate');
    const delegate = read('ios/RPGCommunity/AppDelegate.swift');
    expect(delegate).not.toContain('startReactNative');
    expect(delegate).toMatch(/guard self.window == nil[^]*initializeReactHost/);
  });

  it("are signed from the owner's settings", () => {
    expect(read('android/app/build.gradle')).toContain(
      'release.signingConfig = android.signingConfigs.upload',
    );
    expect(read('ios/RPGCommunity.xcodeproj/project.pbxproj')).toMatch(
      /DEVELOPMENT_TEAM = "?ABCDE12345/,
    );
  });
});

it('type-checks against no library that holds what Hermes lacks', () => {
  const compiler = join(MODULES, 'typescript/bin/tsc');
  const files = execFileSync(process.execPath, [compiler, '--listFilesOnly'], {
    ...run(),
    maxBuffer: 2 ** 26,
  });
  expect(files).toContain('contract/src/text.ts');
  expect(files).not.toMatch(
    /lib\.(es2023\.array|es2024\.object|esnext\.array|es(next|2025)\.iterator)/,
  );
});

it('refuses a release build for a phone that lacks its integrity token', () => {
  const out = mkdtempSync(join(tmpdir(), 'rpg-export-'));
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [EXPO, 'export', '--platform', 'android', '--output-dir', out],
    run({ EXPO_PUBLIC_SERVER_URL: 'https://community.example' }),
  );
  rmSync(out, { recursive: true, force: true });

  expect(status).not.toBe(0);
  expect(stdout + stderr).toContain('for android needs EXPO_PUBLIC_INTEGRITY_TOKEN.');
});
