import { generateId } from '../ids';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0x11) }));

describe('generateId', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0x01a2_f000_0abc }));
  afterEach(() => jest.useRealTimers());

  it('starts with the current time in milliseconds and the version 7', () => {
    expect(generateId()).toMatch(/^01a2f000-0abc-7/);
  });

  it('ends with the random bytes of expo-crypto', () => {
    expect(generateId()).toMatch(/1111111111$/);
  });
});
