import { join, sep } from 'node:path';

import { SERVICE_WORKER_PATH, WEB_SHELL_PATH } from '@rpg/contract/community';
import { build } from 'esbuild';

import { APP_DIR } from './checkout';

const LOADED_BY_THE_APP = /^\/(_expo|assets)\/.*\.\w+$/;

/** `files` are the export's paths inside `outDir`. */
export async function buildServiceWorker(outDir: string, files: string[]): Promise<void> {
  const urls = files.map((file) => `/${file.replaceAll(sep, '/')}`).sort();
  await build({
    entryPoints: [join(APP_DIR, 'service-worker', 'index.ts')],
    outfile: join(outDir, SERVICE_WORKER_PATH),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      BUILT_FILES: JSON.stringify(urls.filter((url) => LOADED_BY_THE_APP.test(url))),
      SHELL_PATH: JSON.stringify(WEB_SHELL_PATH),
      'process.env.NODE_ENV': '"production"',
    },
    logLevel: 'warning',
  });
}
