import { darkColors, darkTints, lightColors, lightTints } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function parseChannels(color) {
  return color.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendChannels(color, backgroundColor) {
  const [red, green, blue, alpha = 1] = parseChannels(color);
  const background = parseChannels(backgroundColor);
  return [red, green, blue].map((value, index) => value * alpha + background[index] * (1 - alpha));
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundChannels) {
  const luminances = [getLuminance(parseChannels(textColor)), getLuminance(backgroundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkColors, darkTints],
  ['light', lightColors, lightTints],
])('%s colours', (_, colors, tints) => {
  it.each([
    ['text', 'background'],
    ['muted', 'background'],
    ['muted', 'card'],
    ['accent', 'background'],
    ['danger', 'background'],
    ['onPrimary', 'primary'],
    ['onHero', 'heroStart'],
  ])('give %s on %s the WCAG AA contrast', (textName, backgroundName) => {
    const ratio = getContrastRatio(colors[textName], parseChannels(colors[backgroundName]));

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(Object.keys(tints))('give a %s badge on a card the WCAG AA contrast', (tone) => {
    const ratio = getContrastRatio(colors[tone], blendChannels(tints[tone], colors.card));

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
