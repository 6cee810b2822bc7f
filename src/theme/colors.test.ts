import { getChannel } from '~/lib/figures/colorMath';

import { PALETTES } from './colors';
import { SKY_COLORS } from './nestColors';
import { TONES } from './tones';

const WCAG_AA_RATIO = 4.5;

const TOKEN_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'success', 'warning', 'danger', 'diapause'].flatMap(
    (text) => [
      [text, 'background'],
      [text, 'surface'],
    ],
  ),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['text', 'warningSoft'],
  ['text', 'dangerSoft'],
  ['onIllustration', 'illustrationBackground'],
];

function getLuminance(color) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
    const value = getChannel(color, channelIndex) / 255;
    return (
      luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_, palette) => {
  test.each(TOKEN_PAIRS)('%s on %s meets WCAG AA', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });
});

test.each(Object.entries(SKY_COLORS))('text on the %s sky meets WCAG AA', (_, { text, zenith }) => {
  expect(getContrastRatio(text, zenith)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
});
