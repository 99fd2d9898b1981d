import { avatarColors, darkColors, lightColors } from './palettes';

const MIN_CONTRAST = 4.5;
const TONES = ['primary', 'neutral', 'success', 'warning', 'error'];
const SURFACES = ['background', 'card', 'inputBackground'];
const COLOR_PAIRS = [
  ...['text', 'secondaryText', ...TONES].flatMap(name => SURFACES.map(surface => [name, surface])),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ...TONES.map(tone => ['onPrimary', tone]),
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ['onInverse', 'inverse'],
];

/** Returns the WCAG relative luminance of `hexColor`. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the light and dark palettes have the same keys', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s palette meets WCAG AA', (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, surface]) => calculateContrast(colors[text], colors[surface]) < MIN_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

test.each(avatarColors)('white initials on %s meet WCAG AA', color => {
  expect(calculateContrast(color, lightColors.white)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
