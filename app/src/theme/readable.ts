import { getContrast, lighten, toHex } from 'color2k';

import type { Palette } from './palette';

const MIN_CONTRAST = 4.5;
const HALVINGS = 7;

/** A member's `#rrggbb`, made just dark or light enough to read on a card. It keeps its hue. */
export function readableColor(color: string, { card, sunken }: Palette): string {
  const reads = (ink: string) =>
    getContrast(ink, card) >= MIN_CONTRAST && getContrast(ink, sunken) >= MIN_CONTRAST;
  if (reads(color)) return color;

  const shifted = (amount: number) => toHex(lighten(color, amount));
  let tooLittle = 0;
  let enough = reads('#ffffff') ? 1 : -1;
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (tooLittle + enough) / 2;
    if (reads(shifted(middle))) enough = middle;
    else tooLittle = middle;
  }
  return shifted(enough);
}
