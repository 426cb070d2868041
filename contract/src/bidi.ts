/** Embeddings, overrides and isolates: each changes the direction of all the text after it. */
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

export const withoutDirectionControls = (text: string): string =>
  text.replace(DIRECTION_CONTROLS, '');

export const hasRightToLeft = (text: string): boolean => RIGHT_TO_LEFT.test(text);

/** A member's name or text, made unable to reorder the words that it stands among. */
export function isolate(text: string): string {
  const plain = withoutDirectionControls(text);
  return hasRightToLeft(plain) ? `\u2068${plain}\u2069` : plain;
}

/** An address reads from left to right, host first, whatever stands in or around it. */
export const leftToRight = (address: string): string => `\u2066${address}\u2069`;

/** Keeps isolates, which `isolate` may have added. */
export const withoutOverrides = (text: string): string => text.replace(/[\u202A-\u202E]/g, '');
