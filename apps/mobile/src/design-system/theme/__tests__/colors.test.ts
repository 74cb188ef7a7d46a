import { PALETTES, TONES } from '../colors';

const MIN_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = ['textPrimary', 'textSecondary', 'textTertiary', 'accent', 'high'].flatMap(
  (color) => [
    { color, surface: 'background' },
    { color, surface: 'surface' },
  ],
);

describe.each(Object.entries(PALETTES))('%s palette', (_, palette) => {
  it.each([...Object.values(TONES), ...textPairs])(
    'keeps $color readable on $surface',
    ({ color, surface }) => {
      expect(getContrast(palette[color], palette[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});
