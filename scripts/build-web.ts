import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import type { BuildTarget } from './build-target';
import { buildServiceWorker } from './build-service-worker';
import { APP_DIR, expoCli } from './checkout';
import { trimIconFont } from './icon-font';

// index.html is left out because the server writes the integrity token into it.
const COMPRESSIBLE = /\.(js|css|json|svg|ttf|ico)$/;

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await Promise.all([
    promisify(brotliCompress)(content).then((bytes) => writeFile(`${file}.br`, bytes)),
    promisify(gzip)(content, { level: 9 }).then((bytes) => writeFile(`${file}.gz`, bytes)),
  ]);
}

/** The web entry names every route to the router before it has loaded them all. */
const routeFiles = (): string[] =>
  readdirSync(join(APP_DIR, 'src/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => `./${file.replaceAll(sep, '/')}`)
    .sort();

/** One web build serves every community, so a phone build's settings must stay out of it. */
function exportEnvironment(): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('EXPO_PUBLIC_'),
  );
  return {
    ...Object.fromEntries(inherited),
    NODE_ENV: 'production',
    EXPO_PUBLIC_ROUTE_FILES: JSON.stringify(routeFiles()),
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  };
}

export const webTarget: BuildTarget = {
  name: 'web',
  inputs: [
    'app',
    'contract/src',
    'package-lock.json',
    'scripts/build-service-worker.ts',
    'scripts/build-web.ts',
    'scripts/icon-font.ts',
  ],
  async write(outDir) {
    const command = [expoCli(), 'export', '--platform', 'web', '--output-dir', outDir];
    await promisify(execFile)(process.execPath, command, {
      cwd: APP_DIR,
      env: exportEnvironment(),
      maxBuffer: Infinity,
    });
    await trimIconFont(outDir);
    const files = await readdir(outDir, { recursive: true });
    await Promise.all(
      files
        .filter((file) => COMPRESSIBLE.test(file))
        .map((file) => precompress(join(outDir, file))),
    );
    await buildServiceWorker(outDir, files);
  },
};
