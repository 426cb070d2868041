import { atLuminance, DARK_FILL, fillOf, LIGHTEST_FILL, noLighterThan } from '@rpg/contract/color';
import { getLuminance, transparentize } from 'color2k';

import { darkPalette, lightPalette, type Palette } from './palette';

const GROUNDS = ['page', 'card', 'sunken', 'border'] as const;
const GRADIENT_STEP = 0.05;
/** Light enough to tell a link from text, and dark enough to read on every tint. */
const LINK = { darkest: 0.05, lightest: 0.135 };
const FAINT = 0.2;

/** Both palettes from any one colour. A shade's luminance is fixed, and so is its contrast. */
export function palettesOf(color: string | null): { light: Palette; dark: Palette } {
  if (!color) return { light: lightPalette, dark: darkPalette };
  const like = (model: string, maxSaturation?: number) =>
    atLuminance(color, getLuminance(model), maxSaturation);
  const groundsLike = (model: Palette) =>
    Object.fromEntries(GROUNDS.map((key) => [key, like(model[key], FAINT)]));

  const brand = fillOf(color);
  const top = noLighterThan(color, LIGHTEST_FILL - GRADIENT_STEP);
  const accent =
    getLuminance(color) < LINK.darkest
      ? atLuminance(color, LINK.darkest)
      : noLighterThan(color, LINK.lightest);
  const darkAccent = like(darkPalette.accent);
  return {
    light: {
      ...lightPalette,
      ...groundsLike(lightPalette),
      card: lightPalette.card,
      brand,
      pending: like(lightPalette.pending, FAINT),
      gradient: [top, atLuminance(color, getLuminance(top) + GRADIENT_STEP)],
      onBrandWell: 'rgba(0, 0, 0, 0.22)',
      accent,
      accentTint: like(lightPalette.accentTint, 0.6),
      toastAction: darkAccent,
      cardShadow: `0 2px 12px ${transparentize(top, 0.9)}`,
      buttonShadow: `0 6px 16px ${transparentize(brand, 0.7)}`,
    },
    dark: {
      ...darkPalette,
      ...groundsLike(darkPalette),
      brand: like(darkPalette.brand),
      pending: like(darkPalette.pending, FAINT),
      gradient: [atLuminance(color, DARK_FILL), like(darkPalette.gradient[1])],
      onBrandWell: 'rgba(0, 0, 0, 0.30)',
      accent: darkAccent,
      accentTint: like(darkPalette.accentTint, 0.5),
      toastAction: accent,
    },
  };
}
