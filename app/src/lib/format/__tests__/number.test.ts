import { formatCompact, formatMoney, formatNumber, formatSignedMoney } from '../number';

const local = (value) => value.toLocaleString();

it("writes money exactly, in the community's template, with the sign outside", () => {
  expect(formatMoney(3_000_000_000, '${amount}')).toBe(`$${local(3_000_000_000)}`);
  expect(formatMoney(-500, '${amount}')).toBe('−$500');
  expect(formatMoney(0, '{amount} zł')).toBe('0 zł');
  expect(formatSignedMoney(20, '{amount} zł')).toBe('+20 zł');
});

it('draws a dash, never zero, for what is unknown', () => {
  expect([null, undefined, NaN].map(formatNumber)).toEqual(['—', '—', '—']);
  expect(formatMoney(null, '${amount}')).toBe('—');
});

it('shortens large figures without rounding up to 1,000k', () => {
  expect([950, 2000, 999_999, -3e9].map(formatCompact)).toEqual(['950', '2k', '1M', '−3B']);
});
