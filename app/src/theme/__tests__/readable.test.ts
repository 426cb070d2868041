import { getContrast, parseToHsla } from 'color2k';
import fc from 'fast-check';

import { darkPalette, lightPalette } from '../palette';
import { readableColor } from '../readable';

const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('gives any colour 4.5:1 on a %s post, and inside its quotes', (_name, palette) => {
  fc.assert(
    fc.property(anyColor, (color) =>
      [palette.card, palette.sunken].every(
        (ground) => getContrast(readableColor(color, palette), ground) >= 4.5,
      ),
    ),
    { seed: 14, numRuns: 3000, examples: [['#ffffff'], ['#000000'], ['#ffff00'], ['#0000ff']] },
  );
});

it('leaves a readable colour alone, and keeps the hue of one that it changes', () => {
  expect(readableColor('#000080', lightPalette)).toBe('#000080');
  const lightened = readableColor('#000080', darkPalette);
  expect(parseToHsla(lightened)[0]).toBeCloseTo(240, 0);
  expect(getContrast(lightened, darkPalette.card)).toBeLessThan(5);
});
