// Installs the dependencies unless they already match the lockfile. It runs before any exist.
import { execSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function isInstalled([folder, locked]) {
  if (!folder.includes('node_modules/') || locked.optional) return true;
  const manifest = join(root, folder, 'package.json');
  return existsSync(manifest) && (locked.link || readJson(manifest).version === locked.version);
}

// Its compiled part is missing after an interrupted install, and wrong after a change of Node.
function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:')";
  return spawnSync(process.execPath, ['--eval', probe], { cwd: root }).status === 0;
}

function npm(command) {
  console.error(`Running "npm ${command}"…`);
  // "npm pack --dry-run" and "npm install --global" hand their flags down to this script.
  execSync(`npm ${command} --no-dry-run --no-global`, { cwd: root, stdio: ['ignore', 2, 2] });
}

try {
  const { packages } = readJson(join(root, 'package-lock.json'));
  if (!Object.entries(packages).every(isInstalled)) npm('ci --include=dev');
  if (!sqliteLoads()) npm('rebuild better-sqlite3 --no-ignore-scripts');
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
