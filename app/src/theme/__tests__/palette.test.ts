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

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('holds every text pair of the %s palette at 4.5:1', (_name, palette) => {
  const fills = [palette.brand, palette.pending, palette.dangerFill, ...palette.gradient];
  const pairs = [
    ...INKS.flatMap((ink) => GROUNDS.map((ground) => [palette[ink], palette[ground]])),
    ...fills.map((fill) => [palette.onBrand, fill]),
    Object.values(toneColors(palette, 'neutral')),
    [palette.muted, palette.border],
    [palette.onToast, palette.toast],
    [palette.toastAction, palette.toast],
  ];
  expect(pairs.filter(([ink, ground]) => !(contrast(ink, ground) >= 4.5))).toEqual([]);
});
