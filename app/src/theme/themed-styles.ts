import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { palettesOf } from './brand-palette';
import type { Palette } from './palette';
import { followSystemScheme } from './system-scheme';

let isDark = false;
let brandColor: string | null = null;
let palettes = palettesOf(brandColor);
const listeners = new Set<() => void>();
followSystemScheme((dark) => {
  isDark = dark;
  listeners.forEach((listener) => listener());
});

export function setBrandColor(color: string | null): void {
  if (color === brandColor) return;
  [brandColor, palettes] = [color, palettesOf(color)];
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const currentPalette = () => (isDark ? palettes.dark : palettes.light);

export const usePalette = (): Palette => useSyncExternalStore(subscribe, currentPalette);

/** Makes a hook that gives the style sheet for the current palette, built once for each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new WeakMap<Palette, Styles>();
  const sheetFor = (palette: Palette): Styles => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
