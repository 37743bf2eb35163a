import { formatPounds, formatPoundsInput, formatPriceOrRent, parsePounds } from '../money';

describe('parsePounds', () => {
  it.each([
    ['450000', 45_000_000],
    ['£450,000', 45_000_000],
    ['450k', 45_000_000],
    [' £ 450 K ', 45_000_000],
    ['450 000', 45_000_000],
    ['1.25m', 125_000_000],
    ['£1,250 pcm', 125_000],
    ['1083.33', 108_333],
    ['0', 0],
  ])('reads %j as %d pence', (text, expectedPence) => {
    expect(parsePounds(text)).toBe(expectedPence);
  });

  it.each(['', 'POA', '-5', '450.000', '45,00', '1e6', '300 pw'])('returns null for %j', (text) => {
    expect(parsePounds(text)).toBeNull();
  });
});

describe('formatPounds', () => {
  it('rounds to whole pounds with thousands separators', () => {
    expect(formatPounds(9_999_999_950)).toBe('£100,000,000');
  });
});

describe('formatPriceOrRent', () => {
  it('adds "pcm" to a rent', () => {
    expect(formatPriceOrRent(125_000, 'let')).toBe('£1,250 pcm');
  });

  it('shows a price of 0 as not set', () => {
    expect(formatPriceOrRent(0, 'sale')).toBe('Price not set');
  });
});

describe('formatPoundsInput', () => {
  it('keeps the pence of an amount', () => {
    expect(formatPoundsInput(108_305)).toBe('1,083.05');
  });
});
