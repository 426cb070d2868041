// npm runs this before it packs the package, which needs a build, and also after every install in
// a checkout, which does not. A production install leaves no TypeScript runner, hence JavaScript.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command, npm_config_global, npm_config_local_prefix = '.' } = process.env;

const installsOwnDependencies =
  npm_command !== 'pack' &&
  npm_command !== 'publish' &&
  npm_config_global !== 'true' &&
  realpathSync(npm_config_local_prefix) === realpathSync('.');

// Standard output is left to npm, which prints the name of the packed file there.
if (!installsOwnDependencies) execSync('npm run build --no-global', { stdio: ['ignore', 2, 2] });
