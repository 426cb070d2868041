import { build } from 'esbuild';

import type { BuildTarget } from './build-target';
import { ROOT } from './checkout';

export const serverTarget: BuildTarget = {
  name: 'server',
  inputs: ['server/src', 'contract/src', 'scripts/build-server.ts'],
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
      packages: 'external',
      // The contract is part of this package.
      alias: { '@rpg/contract': './contract/src' },
      logLevel: 'warning',
    });
  },
};
