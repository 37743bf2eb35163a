import { getDialString, normalizePhone } from '../phones';

describe('normalizePhone', () => {
  it.each([
    ['07700 900123', '07700900123'],
    ['+44 (0)7700 900-123', '07700900123'],
    ['0044 7700 900123', '07700900123'],
    ['447700900123', '07700900123'],
    ['(+33) 6 39 98 12 34', '0033639981234'],
  ])('converts %j to %j', (phone, expected) => {
    expect(normalizePhone(phone)).toBe(expected);
  });
});

describe('getDialString', () => {
  it.each([
    ['(01632) 960114', '01632960114'],
    ['+44 (0)7700 900123', '+447700900123'],
    ['(0)7700 900123', '07700900123'],
  ])('converts %j to %j', (phone, expected) => {
    expect(getDialString(phone)).toBe(expected);
  });
});
