import fc from 'fast-check';

import { palettesOf } from '../brand-palette';
import { darkPalette, lightPalette, toneColors } from '../palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const INKS = ['text', 'muted', 'accent', 'danger', 'success', 'warning'];
const GROUNDS = [
  'page',
  'card',
  'sunken',
  'accentTint',
  'dangerTint',
  'successTint',
  'warningTint',
];

it("measures contrast as WCAG's own examples do", () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#777777', '#ffffff')).toBeCloseTo(4.48);
});

function faintPairs(palette) {
  const fills = [palette.brand, palette.pending, palette.dangerFill, ...palette.gradient];
  const pairs = [
    ...INKS.flatMap((ink) => GROUNDS.map((ground) => [palette[ink], palette[ground]])),
    ...fills.map((fill) => [palette.onBrand, fill]),
    Object.values(toneColors(palette, 'neutral')),
    [palette.muted, palette.border],
    [palette.onToast, palette.toast],
    [palette.toastAction, palette.toast],
  ];
  return pairs.filter(([ink, ground]) => !(contrast(ink, ground) >= 4.5));
}

it('holds every text pair of both palettes at 4.5:1, and uses them without a brand', () => {
  expect(palettesOf(null)).toEqual({ light: lightPalette, dark: darkPalette });
  expect([lightPalette, darkPalette].flatMap(faintPairs)).toEqual([]);
});

it('holds them at 4.5:1 from any brand colour', () => {
  const channel = fc
    .integer({ min: 0, max: 255 })
    .map((value) => value.toString(16).padStart(2, '0'));
  const anyColor = fc.tuple(channel, channel, channel).map((parts) => `#${parts.join('')}`);
  const examples = ['#ffff00', '#000000', '#ffffff', '#00ff00', '#0000ff', '#777777'].map(
    (color) => [color],
  );
  fc.assert(
    fc.property(anyColor, (color) => {
      expect(Object.values(palettesOf(color)).flatMap(faintPairs)).toEqual([]);
    }),
    { seed: 18, numRuns: 1000, examples },
  );
});

it("keeps the owner's exact colour where white text reads on it", () => {
  expect(palettesOf('#c2185b').light).toMatchObject({ brand: '#c2185b', accent: '#c2185b' });
});
