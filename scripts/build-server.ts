import { build } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };
import type { BuildTarget } from './build-target';
import { ROOT } from './checkout';

/** Bundled CommonJS calls `require` for Node's own modules. */
const COMMONJS_REQUIRE = `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`;

export const serverTarget: BuildTarget = {
  name: 'server',
  inputs: ['server/src', 'contract/src', 'package.json', 'scripts/build-server.ts'],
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
      // Libraries of many small files are dev dependencies, so that they are bundled and load sooner.
      external: Object.keys(manifest.dependencies),
      banner: { js: COMMONJS_REQUIRE },
      logLevel: 'warning',
    });
  },
};
