import { getLuminance, hsla, parseToHsla, toHex } from 'color2k';

export const DEFAULT_BRAND_COLOR = '#0055c7';

const HALVINGS = 12;
/** White text on this has a contrast just above 4.5. */
export const LIGHTEST_FILL = 0.18;
export const DARK_FILL = 0.04;

/** The same hue at, or a shade below, a relative luminance. Contrast depends on nothing else. */
export function atLuminance(color: string, luminance: number, maxSaturation = 1): string {
  const [hue, saturation] = parseToHsla(color);
  const shade = (lightness: number) =>
    toHex(hsla(hue, Math.min(saturation, maxSaturation), lightness, 1));
  let [low, high] = [0, 1];
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (low + high) / 2;
    if (getLuminance(shade(middle)) > luminance) high = middle;
    else low = middle;
  }
  return shade(low);
}

export const noLighterThan = (color: string, luminance: number): string =>
  getLuminance(color) <= luminance ? color : atLuminance(color, luminance);

/** The owner's colour, darkened only if white text would not read on it. */
export const fillOf = (color: string): string => noLighterThan(color, LIGHTEST_FILL);
