import { build } from 'esbuild';

import manifest from '../package.json';
import type { BuildTarget } from './build-target';
import { ROOT } from './checkout';

/** These come as hundreds of modules, which Node is slow to load one by one. */
const BUNDLED = ['kysely', 'zod'];

export const serverTarget: BuildTarget = {
  name: 'server',
  inputs: ['server/src', 'contract/src', 'package-lock.json', 'scripts/build-server.ts'],
  async write(outdir) {
    await build({
      absWorkingDir: ROOT,
      entryPoints: ['server/src/cli/main.ts'],
      outdir,
      bundle: true,
      // Each command then loads only its own code.
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      external: Object.keys(manifest.dependencies).filter((name) => !BUNDLED.includes(name)),
      logLevel: 'warning',
    });
  },
};
