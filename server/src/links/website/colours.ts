import colourNames from 'color-name';

const IN_MARKUP = /\bcolor\s*[:=]\s*["']?(#?\w+)/i;
const HEX = /^#?([\da-f]{6}|[\da-f]{3})$/;

/** `#rrggbb` from hexadecimal digits, a CSS colour name, or the first colour in a piece of HTML. */
export function colourOf(text: string | null): string | null {
  const given = text?.slice(0, 1000) ?? '';
  const colour = (IN_MARKUP.exec(given)?.[1] ?? given).trim().toLowerCase();
  if (Object.hasOwn(colourNames, colour)) {
    return `#${Buffer.from(colourNames[colour as keyof typeof colourNames]).toString('hex')}`;
  }
  const digits = HEX.exec(colour)?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
