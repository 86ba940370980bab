import { darkColors, lightColors } from './colors';
import { tones } from './tones';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function pairWithSurfaces(colorNames) {
  return colorNames.flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]);
}

const textPairs = [
  ...pairWithSurfaces(['text', 'textSecondary', 'link', 'danger', 'carbs', 'glucose']),
  ...Object.values(tones).map((tone) => [tone.foreground, tone.background]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'primaryPressed'],
  ['onPrimary', 'danger'],
  ['link', 'surfaceRaised'],
  ['text', 'secondary'],
  ['textSecondary', 'selected'],
  ['textSecondary', 'surfaceInset'],
];
const graphicPairs = [
  ...pairWithSurfaces(['outline', 'primary', 'warning', 'carbsMuted']),
  ['glucose', 'glucoseBand'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  it.each(textPairs)('has WCAG AA text contrast for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(graphicPairs)('has WCAG AA graphic contrast for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
