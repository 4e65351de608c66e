import {DARK_COLORS, LIGHT_COLORS} from './colors';

// The relative luminance of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const ratio =
    (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_themeName, colors) => {
  test.each([
    ['textMuted', 'background'],
    ['textMuted', 'surface'],
    ['accent', 'background'],
    ['accent', 'accentSurface'],
    ['error', 'surface'],
    ['warning', 'warningSurface'],
    ['onDark', 'button'],
    ['onDark', 'destructive'],
    ['onDark', 'headerTop'],
    ['onDark', 'levelTop'],
    ['onDarkAccent', 'banner'],
    ['banner', 'marker'],
  ])('%s text on %s has a contrast of at least 4.5', (textColor, fillColor) => {
    expect(
      getContrastRatio(colors[textColor], colors[fillColor]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
