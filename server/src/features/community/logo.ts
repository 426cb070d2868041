import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { getLuminance, rgba, toHex } from 'color2k';

import { OwnerError } from '../../core/refusal';

const MIN_SIDE = 256;
const MAX_SIDE = 4096;
const MAX_BYTES = 5 * 1024 * 1024;
const FORMATS = ['png', 'jpeg', 'webp'];
const NO_PICTURE = 'this is not a PNG, JPEG or WebP picture, or it is damaged. Export it again.';
/** A logo lighter than this would be lost on white. */
const LIGHT = 0.6;

const LOGO_SIDE = 1024;

export interface Logo {
  /** A PNG that fits in a square of `LOGO_SIDE`. */
  picture: Buffer;
  digest: string;
  isOpaque: boolean;
  /** The colour to put behind it, or null for the brand's. */
  ground: string | null;
}

/** A native library that most starts do not need. */
export const loadSharp = async () => (await import('sharp')).default;

function groundOf(pixels: Buffer): Pick<Logo, 'isOpaque' | 'ground'> {
  const sums = [0, 0, 0];
  let weight = 0;
  for (let at = 0; at < pixels.length; at += 4) {
    const alpha = pixels[at + 3]!;
    weight += alpha;
    for (const channel of [0, 1, 2]) sums[channel]! += pixels[at + channel]! * alpha;
  }
  if (weight === 0) throw new Error('the picture is wholly transparent.');
  const colorOf = ([red = 0, green = 0, blue = 0]: Iterable<number>) => rgba(red, green, blue, 1);
  // An opaque picture is continued in the colour of its corner.
  if (weight === (pixels.length / 4) * 255)
    return { isOpaque: true, ground: toHex(colorOf(pixels.subarray(0, 3))) };
  const isLight = getLuminance(colorOf(sums.map((sum) => sum / weight))) > LIGHT;
  return { isOpaque: false, ground: isLight ? null : '#ffffff' };
}

async function decode(path: string): Promise<Logo> {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile())
    throw new Error('brand.logo names this file, but the data folder lacks it.');
  if (stats.size > MAX_BYTES) throw new Error('the logo is larger than 5 MiB. Save it smaller.');
  const [sharp, bytes] = await Promise.all([loadSharp(), readFile(path)]);
  const unreadable = () => Promise.reject(new Error(NO_PICTURE));
  if (bytes.length === 0) return unreadable();

  // Only the header is read here, so the size is judged before any decoding.
  const header = sharp(bytes, { limitInputPixels: false }).metadata();
  const { format, width, height } = await header.catch(unreadable);
  if (!FORMATS.includes(format)) return unreadable();
  const side = Math.max(width, height);
  if (side < MIN_SIDE || side > MAX_SIDE) {
    throw new Error(
      `at ${width} × ${height} pixels the logo is too ${side < MIN_SIDE ? 'small' : 'large'}. ` +
        `Its longer side must be ${MIN_SIDE} to ${MAX_SIDE}; a square of ${LOGO_SIDE} is best.`,
    );
  }
  const fitted = sharp(bytes).autoOrient().resize(LOGO_SIDE, LOGO_SIDE, { fit: 'inside' });
  const picture = await fitted.png().toBuffer().catch(unreadable);
  const sample = sharp(picture).resize(64, 64, { fit: 'fill', kernel: 'nearest' });
  const pixels = await sample.toColourspace('srgb').ensureAlpha().raw().toBuffer();
  return { picture, digest: hash('sha256', bytes), ...groundOf(pixels) };
}

export const readLogo = (dir: string, name: string): Promise<Logo> =>
  decode(join(dir, name)).catch((error: Error) => {
    throw new OwnerError(`${name}: ${error.message}`);
  });
