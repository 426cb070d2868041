import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import type { BuildTarget } from './build-target';
import { ROOT } from './checkout';

/** The folder that an owner copies into their FiveM server's resources. */
export const fivemTarget: BuildTarget = {
  name: 'fivem',
  inputs: ['bridges/fivem', 'scripts/build-fivem.ts'],
  async write(outDir) {
    const resource = join(outDir, 'rpg-link');
    await build({
      absWorkingDir: ROOT,
      entryPoints: ['bridges/fivem/src/server.ts'],
      outdir: resource,
      bundle: true,
      format: 'cjs',
      platform: 'node',
      target: 'node16.9',
      // FiveM's own `require` is handed the plain names.
      supported: { 'node-colon-prefix-require': false },
      logLevel: 'warning',
    });
    await copyFile(join(ROOT, 'bridges/fivem/fxmanifest.lua'), join(resource, 'fxmanifest.lua'));
  },
};
