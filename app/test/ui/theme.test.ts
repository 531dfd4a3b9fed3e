import { DARK_THEME, LIGHT_THEME } from '../../src/ui/theme/tokens';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(pairs: string[][]): string[][] {
  return pairs.filter((pair) => {
    const luminances = pair.map(calculateLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    return ratio < MIN_CONTRAST_RATIO;
  });
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('contrast of the %s theme', (_, { colors, tints }) => {
  const tones = Object.keys(tints);

  test('every tone is readable on the plain backgrounds', () => {
    const backgrounds = [colors.background, colors.surface, colors.field, colors.mapGround];
    const pairs = [...tones, 'text'].flatMap((name) =>
      backgrounds.map((background) => [colors[name], background]),
    );

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test("every tint carries its own tone, and a notice's text and buttons", () => {
    const pairs = tones.flatMap((tone) =>
      [tone, 'text', 'neutral', 'accent'].map((name) => [colors[name], tints[tone]]),
    );

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('text is readable on filled controls', () => {
    const pairs = [
      ...tones.map((tone) => [colors.onTone, colors[tone]]),
      [colors.accent, colors.raised],
      [colors.onToast, colors.toast],
    ];

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });
});
