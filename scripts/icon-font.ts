import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';

import subsetFont from 'subset-font';

import { ICON_NAMES } from '../app/src/components/ui/icon-names';
import { APP_DIR } from './checkout';

const GLYPH_MAP =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

function listedGlyphs(): string {
  const codes: Record<string, number> = createRequire(join(APP_DIR, 'package.json'))(GLYPH_MAP);
  const names = ICON_NAMES.flatMap((name) => [name, `${name}-outline`]);
  return String.fromCodePoint(...names.flatMap((name) => codes[name] ?? []));
}

/** Cuts the icon font of a web export down to the icons in use. */
export async function trimIconFont(outDir: string): Promise<void> {
  const files = await readdir(outDir, { recursive: true });
  const find = (name: RegExp) =>
    join(
      outDir,
      files.find((file) => name.test(basename(file)))!,
    );
  const fontFile = find(/^Ionicons\.\w+\.ttf$/);
  const scriptFile = find(/^index-\w+\.js$/);

  const script = await readFile(scriptFile, 'utf8');
  const font = await subsetFont(await readFile(fontFile), listedGlyphs());
  // Browsers keep the font for a year, so another set of icons needs another name.
  const name = `Ionicons.${createHash('md5').update(font).digest('hex')}.ttf`;
  await rm(fontFile);
  await writeFile(join(dirname(fontFile), name), font);
  await writeFile(scriptFile, script.replaceAll(basename(fontFile), name));
}
