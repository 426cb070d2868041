import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP_DIR = join(ROOT, 'app');

export const expoCli = (): string =>
  createRequire(join(APP_DIR, 'package.json')).resolve('expo/bin/cli');
