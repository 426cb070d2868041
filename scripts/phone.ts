import { spawn } from 'node:child_process';
import { once } from 'node:events';

import expoConfig from 'expo/config';

import { tokenFor } from '../server/src/cli/build-token';
import { describeFailure } from '../server/src/cli/failure';
import { describeDemo, startDemo } from '../server/src/cli/start-demo';
import { APP_DIR, expoCli } from './checkout';

const { version = '' } = expoConfig.getConfig(APP_DIR).exp;
const address = {
  host: process.env.PHONE_HOST ?? '0.0.0.0',
  port: Number(process.env.PORT ?? 3000),
};
const demo = await startDemo(address).catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exit(1);
});
console.log(`${describeDemo(demo)}\n`);

const expo = spawn(process.execPath, [expoCli(), 'start', ...process.argv.slice(2)], {
  cwd: APP_DIR,
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: demo.url,
    EXPO_PUBLIC_INTEGRITY_TOKEN: tokenFor(demo.dir, version).token,
  },
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => expo.kill('SIGTERM'));
}

const [exitCode] = await once(expo, 'exit');
await demo.close();
process.exit(exitCode ?? 0);
