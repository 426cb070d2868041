import { SIZE_RANGE } from './nodes';

const MAX_URL_LENGTH = 2000;
// A user name before the host would let an address read as another.
const WEB_ADDRESS = /^https?:\/\/[^\s/?#\\@\p{C}]+([/?#][^\s\p{C}]*)?$/iu;
const VIDEO_ADDRESS =
  /^https?:\/\/((www|m)\.)?(youtube\.com\/(watch\?|shorts\/|live\/)|youtu\.be\/|vimeo\.com\/\d|streamable\.com\/|clips\.twitch\.tv\/|twitch\.tv\/videos\/)./i;

/** An absolute http(s) address, or null. `www.example.com` gets its scheme. */
export function webUrl(typed: string): string | null {
  if (typed.length > MAX_URL_LENGTH) return null;
  const url = typed.trim().replace(/^www\./i, 'https://$&');
  return WEB_ADDRESS.test(url) ? url : null;
}

export const isVideoUrl = (url: string): boolean => VIDEO_ADDRESS.test(url);

const NAMED_COLORS = new Map(
  Object.entries({
    aqua: '#00ffff',
    black: '#000000',
    blue: '#0000ff',
    brown: '#a52a2a',
    crimson: '#dc143c',
    cyan: '#00ffff',
    darkblue: '#00008b',
    darkgreen: '#006400',
    darkorange: '#ff8c00',
    darkred: '#8b0000',
    fuchsia: '#ff00ff',
    gold: '#ffd700',
    gray: '#808080',
    green: '#008000',
    grey: '#808080',
    indigo: '#4b0082',
    lime: '#00ff00',
    limegreen: '#32cd32',
    magenta: '#ff00ff',
    maroon: '#800000',
    navy: '#000080',
    olive: '#808000',
    orange: '#ffa500',
    pink: '#ffc0cb',
    purple: '#800080',
    red: '#ff0000',
    silver: '#c0c0c0',
    teal: '#008080',
    violet: '#ee82ee',
    white: '#ffffff',
    yellow: '#ffff00',
  }),
);

/** `#rrggbb` from a common colour name, `#rgb` or `#rrggbb`, or null. */
export function hexColor(typed: string): string | null {
  const color = typed.toLowerCase();
  if (/^#[\da-f]{6}$/.test(color)) return color;
  if (/^#[\da-f]{3}$/.test(color)) return color.replace(/\w/g, '$&$&');
  return NAMED_COLORS.get(color) ?? null;
}

/** Forums write a size as a step from 1 to 7, or as a percentage. */
const SIZE_STEPS = [65, 85, 100, 115, 150, 175, 200];

export function sizePercent(typed: string): number | null {
  if (!/^[1-9]\d{0,2}%?$/.test(typed)) return null;
  const size = parseInt(typed, 10);
  return SIZE_STEPS[size - 1] ?? Math.min(Math.max(size, SIZE_RANGE.min), SIZE_RANGE.max);
}
