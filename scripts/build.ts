import { Argument, program } from 'commander';

import { fivemTarget } from './build-fivem';
import { serverTarget } from './build-server';
import { type BuildTarget, buildIfStale } from './build-target';
import { webTarget } from './build-web';
import { ROOT } from './checkout';

const TARGETS = [serverTarget, fivemTarget, webTarget];

function announced(target: BuildTarget): BuildTarget {
  return {
    ...target,
    write(outDir) {
      console.error(`Building dist/${target.name}…`);
      return target.write(outDir);
    },
  };
}

await program
  .name('npm run build --')
  .description('Build what is missing or stale. Delete dist to build everything again.')
  .addArgument(new Argument('[part]', 'only this part').choices(TARGETS.map(({ name }) => name)))
  .action(async (part?: string) => {
    for (const target of TARGETS.filter(({ name }) => !part || name === part)) {
      await buildIfStale(ROOT, announced(target)).catch((error: Error) =>
        program.error(`error: dist/${target.name} was not built. ${error.message}`),
      );
    }
  })
  .parseAsync();
