import { maskPhone, maskPostcode } from '../masks';

describe('maskPhone', () => {
  it.each([
    ['07700900123', '07700 900123'],
    ['07700', '07700'],
    ['077009', '07700 9'],
    [' 0770 090 0123 ', '07700 900123'],
    ['01632960114', '01632 960114'],
    ['02079460018', '020 7946 0018'],
    ['01174960123', '0117 496 0123'],
    ['01614960123', '0161 496 0123'],
    ['08081570123', '0808 157 0123'],
  ])('formats %j as %j', (text, expected) => {
    expect(maskPhone(text)).toBe(expected);
  });

  it.each([
    '',
    '+44 (0)7700 900123',
    '0033 6 39 98 12 34',
    '07700 9001234567',
    '(01632) 960114',
    'tbc',
  ])('returns %j unchanged', (text) => {
    expect(maskPhone(text)).toBe(text);
  });
});

describe('maskPostcode', () => {
  it.each([
    ['sw1a1aa', 'SW1A 1AA'],
    ['m11ae', 'M1 1AE'],
    [' ba1  5lp ', 'BA1 5LP'],
    ['BA151AB', 'BA15 1AB'],
  ])('formats %j as %j', (text, expected) => {
    expect(maskPostcode(text)).toBe(expected);
  });

  it.each(['', 'BA15', 'BA1 5', '90210-1234', 'D02 X285', 'K1A 0B1'])(
    'returns %j unchanged',
    (text) => {
      expect(maskPostcode(text)).toBe(text);
    },
  );
});
