import { DARK_THEME, LIGHT_THEME } from '../theme';

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([LIGHT_THEME, DARK_THEME])('$scheme theme', ({ colors, hues }) => {
  it.each(Object.entries(hues))(
    'gives %s text 4.5:1 contrast on its tint',
    (_name, { text, tint }) => {
      expect(getContrastRatio(text, tint)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(['text', 'labelText', 'secondaryText', 'accentText', 'errorText'] as const)(
    'gives %s 4.5:1 contrast on an input',
    (colorName) => {
      expect(getContrastRatio(colors[colorName], colors.input)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
