import { DEFAULT_BRAND_COLOR, fillOf } from '@rpg/contract/color';

import { packageFile } from '../../core/package-files';
import { loadSharp, type Logo } from './logo';

const CLEAR = '#00000000';
/** The share of an icon's side that its emblem takes, or that a launcher's mask leaves whole. */
const MARGINED = 0.72;
export const MASKABLE = 0.56;
export const ADAPTIVE = 0.44;

/** What icons are drawn from. Without a logo, the emblem is the app's own mark. */
export interface Look {
  color?: string;
  logo?: Logo;
}

export const brandFill = ({ color = DEFAULT_BRAND_COLOR }: Look): string => fillOf(color);
export const iconGround = (look: Look): string => look.logo?.ground ?? brandFill(look);

/** The emblem alone, centred on a clear square. */
export async function drawEmblem({ logo }: Look, side: number, share: number): Promise<Buffer> {
  const sharp = await loadSharp();
  const margin = Math.round((side * (1 - share)) / 2);
  const inner = side - 2 * margin;
  return sharp(logo?.picture ?? packageFile('app', 'assets', 'mark.svg'))
    .ensureAlpha()
    .resize(inner, inner, { fit: 'contain', background: CLEAR })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: CLEAR })
    .png()
    .toBuffer();
}

/** The emblem on its ground, with no transparency, as the stores and home screens want it. */
export async function drawIcon(
  look: Look,
  side: number,
  share = look.logo?.isOpaque ? 1 : MARGINED,
): Promise<Buffer> {
  const sharp = await loadSharp();
  const emblem = await drawEmblem(look, side, share);
  return sharp(emblem)
    .flatten({ background: iconGround(look) })
    .png()
    .toBuffer();
}

export async function drawRoundedIcon(look: Look, side: number): Promise<Buffer> {
  const sharp = await loadSharp();
  const mask = `<svg width="${side}" height="${side}"><rect width="100%" height="100%" rx="22%"/></svg>`;
  return sharp(await drawIcon(look, side))
    .ensureAlpha()
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .png()
    .toBuffer();
}
