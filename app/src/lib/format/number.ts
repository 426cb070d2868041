import { t } from '@lingui/core/macro';

import { numberFormat } from './formatters';

export const UNKNOWN = '—';

const MINUS = '−';

type Figure = number | null | undefined;

const whole = numberFormat({ maximumFractionDigits: 2 });
const short = numberFormat({ maximumFractionDigits: 1 });

const MAGNITUDES = [
  [1e12, (trillions: string) => t`${trillions}T`],
  [1e9, (billions: string) => t`${billions}B`],
  [1e6, (millions: string) => t`${millions}M`],
  [1e3, (thousands: string) => t`${thousands}k`],
] as const;

/** Puts the sign outside whatever is written around the figure: −$500, not $−500. */
function withSign(value: Figure, plus: string, write: (size: number) => string): string {
  if (value == null || !Number.isFinite(value)) return UNKNOWN;
  const sign = value < 0 ? MINUS : value > 0 ? plus : '';
  return sign + write(Math.abs(value));
}

const inCurrency = (currency: string) => (size: number) =>
  currency.split('{amount}').join(whole.format(size));

export const formatNumber = (value: Figure): string =>
  withSign(value, '', (size) => whole.format(size));

export const formatSigned = (value: Figure): string =>
  withSign(value, '+', (size) => whole.format(size));

/** 1.2k or 3B, for chart axes. Hermes has no compact notation on iOS. */
export const formatCompact = (value: Figure): string =>
  withSign(value, '', (size) => {
    const [unit, write] = MAGNITUDES.find(([from]) => size >= from * 0.99995) ?? [1, String];
    return write(short.format(size / unit));
  });

/** `currency` is the community's template, such as `{amount} zł`. */
export const formatMoney = (amount: Figure, currency: string): string =>
  withSign(amount, '', inCurrency(currency));

export const formatSignedMoney = (amount: Figure, currency: string): string =>
  withSign(amount, '+', inCurrency(currency));
