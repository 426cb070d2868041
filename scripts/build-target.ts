import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

export interface BuildTarget {
  /** Its folder under dist. */
  name: string;
  /** The files and folders that it is made from, relative to the checkout. */
  inputs: string[];
  write(outDir: string): Promise<void>;
}

const NOT_AN_INPUT =
  /^(\..*|__tests__|testing|node_modules|dist|android|ios|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

function filesUnder(root: string, path: string): string[] {
  const found = statSync(join(root, path), { throwIfNoEntry: false });
  if (!found || NOT_AN_INPUT.test(basename(path))) return [];
  if (!found.isDirectory()) return [path];
  return readdirSync(join(root, path))
    .sort()
    .flatMap((name) => filesUnder(root, `${path}/${name}`));
}

/** By content, as a checkout or an unpacked archive resets the files' times. */
function fingerprint(root: string, inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(root, input))) {
    const content = readFileSync(join(root, file));
    hash.update(`${file}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

/** Answers whether it had to build. A failed build leaves the previous one in place. */
export async function buildIfStale(root: string, target: BuildTarget): Promise<boolean> {
  const dist = join(root, 'dist');
  const outDir = join(dist, target.name);
  const stamp = `${outDir}.fingerprint`;
  const wanted = fingerprint(root, target.inputs);
  if (existsSync(outDir) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) {
    return false;
  }

  await mkdir(dist, { recursive: true });
  const workDir = await mkdtemp(join(dist, '.building-'));
  try {
    await target.write(join(workDir, target.name));
    await rm(stamp, { force: true });
    await rm(outDir, { recursive: true, force: true });
    await rename(join(workDir, target.name), outDir);
    await writeFile(stamp, wanted);
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
  return true;
}
