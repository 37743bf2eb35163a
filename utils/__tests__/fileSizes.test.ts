import { formatFileSize } from '../fileSizes';

describe('formatFileSize', () => {
  it.each([
    [1, '1 KB'],
    [49_152, '48 KB'],
    [20_971_520, '20 MB'],
    [20_971_521, '20.1 MB'],
  ])('formats %i bytes as %s', (byteCount, expected) => {
    expect(formatFileSize(byteCount)).toBe(expected);
  });
});
