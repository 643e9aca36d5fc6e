import { DARK_THEME, GRADIENTS, LIGHT_THEME, TONES } from './theme';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const { overlay, ...opaqueTones } = TONES;
const TEXT_COLOR_PAIRS = [
  ...Object.values(opaqueTones).flatMap(({ foreground, background }) => [
    [foreground, background],
    [foreground, 'background'],
  ]),
  ['onAccent', 'primaryButton'],
];

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('text in the %s theme has a contrast of at least 4.5:1', (_name, { colors }) => {
  const lowContrastPairs = TEXT_COLOR_PAIRS.filter(
    ([foreground, background]) => calculateContrast(colors[foreground], colors[background]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});

test('white text on every gradient has a contrast of at least 4.5:1', () => {
  expect(
    Object.values(GRADIENTS)
      .flat()
      .filter((color) => calculateContrast(color, '#ffffff') < 4.5),
  ).toEqual([]);
});
